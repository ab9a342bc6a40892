import type { ReactElement, ReactNode } from 'react';
import { Modal } from 'react-native';

type Props = { label: string; onDismiss: () => void; children: ReactNode };

/** Covers the screen, answers Android's back button, and keeps a screen reader inside. */
export function Layer({ label, onDismiss, children }: Props): ReactElement {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onDismiss}
    >
      {children}
    </Modal>
  );
}
