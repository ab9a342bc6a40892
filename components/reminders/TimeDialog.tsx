import { useState, type ReactElement } from 'react';
import { useText } from '@/hooks/useText';
import type { WallTime } from '@/lib/clock';
import type { ReminderError } from '@/lib/reminders/rules';
import { Dialog } from '../ui/Dialog';
import { ErrorText } from '../ui/ErrorText';
import { TimeField } from './TimeField';

export type TimeDialogProps = {
  initial: WallTime;
  validate: (time: WallTime) => ReminderError | null;
  onChoose: (time: WallTime) => void;
  onCancel: () => void;
};

/** Stays open on a time that cannot be saved, and says why. */
export function TimeDialog({
  initial,
  validate,
  onChoose,
  onCancel,
}: TimeDialogProps): ReactElement {
  const t = useText();
  const [time, setTime] = useState(initial);
  const [refusedTime, setRefusedTime] = useState<WallTime>();
  const error = validate(time);
  return (
    <Dialog
      title={t('reminders.time')}
      confirm={{
        label: t('common.save'),
        onPress: () => (error ? setRefusedTime(time) : onChoose(time)),
      }}
      cancel={{ label: t('common.cancel'), onPress: onCancel }}
    >
      <TimeField time={time} onChange={setTime} />
      {error && time === refusedTime && <ErrorText>{t(`reminders.${error}`)}</ErrorText>}
    </Dialog>
  );
}
