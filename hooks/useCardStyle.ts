import { cardStyleOf, type CardColors, type CardStyle } from '@/constants/cardStyles';
import { useSettings } from '@/store/settings';
import { useScheme } from './usePalette';

/** The reader's card style, and its colours in the current theme. */
export function useCardStyle(): { cardStyle: CardStyle; colors: CardColors } {
  const cardStyle = cardStyleOf(useSettings((settings) => settings.cardStyleId));
  return { cardStyle, colors: cardStyle[useScheme()] };
}
