import type { ReactElement, ReactNode } from 'react';
import { Modal as NativeModal } from 'react-native';
import { useOverlayDismissal } from '@/hooks/useOverlayDismissal';
import { TapShield } from './TapShield';

type Props = { label: string; onDismiss: () => void; children: ReactNode };

/** Covers the screen, answers Android's back button, and keeps a screen reader inside. */
export function Modal({ label, onDismiss, children }: Props): ReactElement {
  useOverlayDismissal(onDismiss);
  return (
    <NativeModal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onDismiss}
    >
      {children}
      <TapShield />
    </NativeModal>
  );
}
