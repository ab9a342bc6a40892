import { useState, type ReactElement } from 'react';
import { useText } from '@/hooks/useText';
import type { WallTime } from '@/lib/clock';
import { Dialog } from '../ui/Dialog';
import { TimeField } from './TimeField';

type Props = { initial: WallTime; onChoose: (time: WallTime) => void; onCancel: () => void };

/** On Android the system's picker is a dialog of its own: see the twin. */
export function TimeDialog({ initial, onChoose, onCancel }: Props): ReactElement {
  const t = useText();
  const [time, setTime] = useState(initial);
  return (
    <Dialog
      title={t('reminders.time')}
      confirm={{ label: t('common.save'), onPress: () => onChoose(time) }}
      cancel={{ label: t('common.cancel'), onPress: onCancel }}
    >
      <TimeField time={time} onChange={setTime} />
    </Dialog>
  );
}
