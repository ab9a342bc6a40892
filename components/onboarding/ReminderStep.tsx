import { randomUUID } from 'expo-crypto';
import type { ReactElement } from 'react';
import { useDateFormats } from '@/hooks/useDateFormats';
import { useReminderBlock } from '@/hooks/useReminderBlock';
import { useText } from '@/hooks/useText';
import { MORNING } from '@/lib/reminders/rules';
import { showMessage } from '@/store/overlays';
import { askPermission, removeReminder, saveReminder, useReminders } from '@/store/reminders';
import { Row } from '../ui/Row';
import { Toggle } from '../ui/Toggle';

export function ReminderStep({ moveOn }: { moveOn: () => void }): ReactElement {
  const t = useText();
  const reminder = useReminders(({ reminders }) => reminders[0]);
  const unsupported = useReminderBlock() === 'unsupported';
  const label = t('onboarding.reminderSwitch', { time: useDateFormats().timeText(MORNING) });

  async function toggle(): Promise<void> {
    if (reminder) await removeReminder(reminder.id);
    else if (await askPermission())
      await saveReminder({ id: randomUUID(), time: MORNING, enabled: true });
    else {
      showMessage('onboarding.reminderDenied');
      moveOn();
    }
  }

  return (
    <Row
      icon="bell-outline"
      label={label}
      detail={unsupported ? t('reminders.needsApp') : undefined}
    >
      <Toggle
        testID="onboarding-reminder"
        label={label}
        on={Boolean(reminder)}
        disabled={unsupported}
        onChange={() => void toggle()}
      />
    </Row>
  );
}
