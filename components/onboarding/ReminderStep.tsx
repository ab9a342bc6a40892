import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useDateFormats } from '@/hooks/useDateFormats';
import { useReminderBlock } from '@/hooks/useReminderBlock';
import { useText } from '@/hooks/useText';
import type { WallTime } from '@/lib/clock';
import { MORNING, validateReminder } from '@/lib/reminders/rules';
import { showMessage } from '@/store/overlays';
import { askPermission, removeReminder, saveReminder, useReminders } from '@/store/reminders';
import { TimeDialog } from '../reminders/TimeDialog';
import { Row } from '../ui/Row';
import { Toggle } from '../ui/Toggle';

export function ReminderStep({ moveOn }: { moveOn: () => void }): ReactElement {
  const t = useText();
  const { timeText } = useDateFormats();
  const saved = useReminders(({ reminders }) => reminders[0]);
  const unsupported = useReminderBlock() === 'unsupported';
  const [draft, setDraft] = useState(() => ({ id: randomUUID(), time: MORNING, enabled: true }));
  const [choosing, setChoosing] = useState(false);
  const reminder = saved ?? draft;
  const label = t('onboarding.reminderSwitch', { time: timeText(reminder.time) });

  async function toggle(): Promise<void> {
    if (saved) await removeReminder(saved.id);
    else if (await askPermission()) await saveReminder(draft);
    else {
      showMessage('onboarding.reminderDenied');
      moveOn();
    }
  }

  function choose(time: WallTime): void {
    setChoosing(false);
    setDraft({ ...draft, time });
    if (saved) void saveReminder({ ...saved, time });
  }

  return (
    <>
      <Row
        icon="bell-outline"
        label={label}
        detail={unsupported ? t('reminders.needsApp') : undefined}
      >
        <Toggle
          testID="onboarding-reminder"
          label={label}
          on={Boolean(saved)}
          disabled={unsupported}
          onChange={() => void toggle()}
        />
      </Row>
      {!unsupported && (
        <Row icon="alarm" label={t('onboarding.changeTime')} onPress={() => setChoosing(true)} />
      )}
      {choosing && (
        <TimeDialog
          initial={reminder.time}
          validate={(time) => validateReminder({ id: reminder.id, time }, [])}
          onChoose={choose}
          onCancel={() => setChoosing(false)}
        />
      )}
    </>
  );
}
