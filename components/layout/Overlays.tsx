import type { ReactElement } from 'react';
import { useOverlays } from '@/store/overlays';
import { useDeferredParts } from '../deferred';

export function Overlays(): ReactElement | null {
  const { sheet, message } = useOverlays();
  const parts = useDeferredParts(Boolean(sheet ?? message));
  if (!parts) return null;
  // An open sheet covers the screen, so it shows the messages itself.
  if (!sheet) return message && <parts.ToastHost />;
  return sheet.kind === 'share' ? (
    <parts.ShareSheet quote={sheet.quote} />
  ) : (
    <parts.StylePicker quote={sheet.quote} />
  );
}
