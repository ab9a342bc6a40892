import { useState, type ReactElement } from 'react';
import { useDateFormats } from '@/hooks/useDateFormats';
import { useRefreshState } from '@/hooks/useRefreshState';
import { useReminderBlock } from '@/hooks/useReminderBlock';
import { useText } from '@/hooks/useText';
import type { WallTime } from '@/lib/clock';
import type { Reminder } from '@/lib/db/reminders';
import { MAX_REMINDERS, suggestTime, validateReminder } from '@/lib/reminders/rules';
import {
  HAS_EXACT_ALARM_PAGE,
  openAppSettings,
  openExactAlarmPage,
} from '@/lib/reminders/systemSettings';
import { addReminder, saveReminder, sendTestReminder, useReminders } from '@/store/reminders';
import { Button } from '../ui/Button';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { ReminderRow } from './ReminderRow';
import { TimeDialog } from './TimeDialog';

function NextReminder(): ReactElement | null {
  const t = useText();
  const { dateText, timeText } = useDateFormats();
  const today = useRefreshState('daily')?.today;
  const next = useRefreshState('reminders')?.next;
  if (!next) return null;
  const when = { date: dateText(next.day), time: timeText(next.time) };
  return (
    <Text variant="small" tone="muted" centered>
      {t(next.day === today ? 'reminders.nextToday' : 'reminders.nextOn', when)}
    </Text>
  );
}

export function ReminderSettings(): ReactElement {
  const t = useText();
  const reminders = useReminders((state) => state.reminders);
  const block = useReminderBlock();
  const [editing, setEditing] = useState<Reminder | 'new' | null>(null);
  if (block === 'unsupported')
    return <Row icon="bell-off-outline" label={t('reminders.needsApp')} />;

  function choose(time: WallTime): void {
    setEditing(null);
    if (editing) void (editing === 'new' ? addReminder(time) : saveReminder({ ...editing, time }));
  }

  return (
    <>
      {block && (
        <Row
          icon="bell-off-outline"
          label={t('reminders.openSettings')}
          detail={t(`reminders.${block}`)}
          onPress={openAppSettings}
        />
      )}
      {reminders.map((reminder) => (
        <ReminderRow
          key={reminder.id}
          reminder={reminder}
          blocked={Boolean(block)}
          onEdit={() => setEditing(reminder)}
        />
      ))}
      <Button
        kind="plain"
        label={t('reminders.add')}
        disabled={reminders.length >= MAX_REMINDERS}
        onPress={() => setEditing('new')}
      />
      <NextReminder />
      {block !== 'denied' && (
        <Button
          kind="plain"
          label={t('reminders.sendTest')}
          onPress={() => void sendTestReminder()}
        />
      )}
      {HAS_EXACT_ALARM_PAGE && (
        <Row
          icon="alarm"
          label={t('reminders.exactTitle')}
          detail={t('reminders.exactHint')}
          onPress={() => void openExactAlarmPage()}
        />
      )}
      {editing && (
        <TimeDialog
          initial={editing === 'new' ? suggestTime(reminders) : editing.time}
          validate={(time) =>
            validateReminder({ id: editing === 'new' ? '' : editing.id, time }, reminders)
          }
          onChoose={choose}
          onCancel={() => setEditing(null)}
        />
      )}
    </>
  );
}
