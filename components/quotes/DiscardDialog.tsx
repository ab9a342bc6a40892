import type { ReactElement } from 'react';
import { useText } from '@/hooks/useText';
import { Dialog } from '../ui/Dialog';

type Props = { leave: () => void; stay: () => void };

/** Asks before typed text is lost. It takes what `useLeaveGuard` returns. */
export function DiscardDialog({ leave, stay }: Props): ReactElement {
  const t = useText();
  return (
    <Dialog
      destructive
      title={t('editor.discardTitle')}
      message={t('editor.discardHint')}
      confirm={{ label: t('editor.discard'), onPress: leave }}
      cancel={{ label: t('editor.keepEditing'), onPress: stay }}
    />
  );
}
