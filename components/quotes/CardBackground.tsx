import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import type { CardColors } from '@/constants/cardStyles';
import { usePanelStyle } from '../ui/Panel';

export function CardBackground({
  colors,
  style,
  ...rest
}: ViewProps & { colors: CardColors }): ReactElement {
  return (
    <LinearGradient
      colors={[colors.from, colors.to]}
      start={[0, 0]}
      end={[1, 1]}
      style={[usePanelStyle(), { flex: 1, overflow: 'hidden' }, style]}
      {...rest}
    />
  );
}
