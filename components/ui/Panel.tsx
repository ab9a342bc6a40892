import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { usePalette } from '@/hooks/usePalette';

/** The bordered surface that cards, rows and fields share. */
export function usePanelStyle(): Pick<
  ViewStyle,
  'backgroundColor' | 'borderColor' | 'borderWidth' | 'borderRadius'
> {
  const { surface, border } = usePalette();
  return { backgroundColor: surface, borderColor: border, borderWidth: 1, borderRadius: 20 };
}

export function Panel({ style, ...rest }: ViewProps): ReactElement {
  return <View style={[usePanelStyle(), { padding: 16, gap: 8 }, style]} {...rest} />;
}
