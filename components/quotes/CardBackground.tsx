import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import type { CardColors } from '@/constants/cardStyles';
import { usePanelStyle } from '../ui/Panel';

type Props = ViewProps & {
  colors: CardColors;
  /** Without a card's border and round corners. */
  fullBleed?: boolean;
};

export function CardBackground({ colors, fullBleed, style, ...rest }: Props): ReactElement {
  const panel = usePanelStyle();
  return (
    <LinearGradient
      colors={[colors.from, colors.to]}
      style={[!fullBleed && panel, { flex: 1, overflow: 'hidden' }, style]}
      {...rest}
    />
  );
}
