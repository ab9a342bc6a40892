import { useEffect } from 'react';
import { Appearance } from 'react-native';
import { useSettings } from '@/store/settings';

/** Has the keyboard, pickers and system bars follow the reader's theme. */
export function useSystemChrome(): void {
  const theme = useSettings((settings) => settings.theme);
  useEffect(() => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme), [theme]);
}
