import { Suspense, type ReactElement } from 'react';
import { useOverlays } from '@/store/overlays';
import { ShareSheet, StylePicker, ToastHost } from '../deferred';

export function Overlays(): ReactElement {
  const { sheet, message } = useOverlays();
  const Sheet = sheet?.kind === 'share' ? ShareSheet : StylePicker;
  // An open sheet covers the screen, so it shows the messages itself.
  return <Suspense>{sheet ? <Sheet quote={sheet.quote} /> : message && <ToastHost />}</Suspense>;
}
