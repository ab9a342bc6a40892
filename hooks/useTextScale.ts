import { useWindowDimensions } from 'react-native';
import { useSettings } from '@/store/settings';

/** The system alone can multiply by 3.57, which would push controls off a small screen. */
const MAX_TEXT_SCALE = 2;

/** The reader's text size times the system's. */
export function useTextScale(): number {
  const chosen = useSettings((settings) => settings.textScale);
  return Math.min(chosen * useWindowDimensions().fontScale, MAX_TEXT_SCALE);
}
