import { useEffect, useEffectEvent } from 'react';
import { useOverlays } from '@/store/overlays';

/** Lets `dismissOverlays` close the calling sheet or dialog. */
export function useOverlayDismissal(onDismiss: () => void): void {
  const dismiss = useEffectEvent(onDismiss);
  useEffect(
    () => useOverlays.subscribe((now, before) => now.dismissals !== before.dismissals && dismiss()),
    [],
  );
}
