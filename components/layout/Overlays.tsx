import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOverlays } from '@/store/overlays';
import { useDeferredParts } from '../deferred';
import { TapShield } from '../ui/TapShield';

/** What is drawn above the screens. */
export function Overlays(): ReactElement {
  const { sheet, message } = useOverlays();
  const parts = useDeferredParts(Boolean(sheet ?? message));
  return (
    <View style={[StyleSheet.absoluteFill, styles.layer]}>
      {parts && sheet?.kind === 'share' && <parts.ShareSheet quote={sheet.quote} />}
      {parts && sheet?.kind === 'style' && <parts.StylePicker quote={sheet.quote} />}
      {/* An open sheet covers the screen, so it shows the toast itself. */}
      {parts && !sheet && <parts.ToastHost />}
      <TapShield />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { pointerEvents: 'box-none', overflow: 'hidden' },
});
