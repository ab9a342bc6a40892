import { NavigationBar } from 'expo-navigation-bar';
import { useEffect } from 'react';
import { Appearance, Platform } from 'react-native';
import { useSettings } from '@/store/settings';
import { useScheme } from './usePalette';

/** Has the keyboard, pickers and system bars follow the reader's theme. */
export function useSystemChrome(): void {
  const theme = useSettings((settings) => settings.theme);
  const scheme = useScheme();
  useEffect(() => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme), [theme]);
  useEffect(() => {
    // The style names the colour of the bar's buttons.
    if (Platform.OS === 'android') NavigationBar.setStyle(scheme === 'dark' ? 'light' : 'dark');
  }, [scheme]);
}
