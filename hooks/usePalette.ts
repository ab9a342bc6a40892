import { useColorScheme } from 'react-native';
import { PALETTES, type Palette, type Scheme } from '@/constants/colors';
import { useSettings } from '@/store/settings';

export function useScheme(): Scheme {
  const choice = useSettings((settings) => settings.theme);
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  return choice === 'system' ? system : choice;
}

export function usePalette(): Palette {
  return PALETTES[useScheme()];
}
