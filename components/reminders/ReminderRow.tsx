import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useDateFormats } from '@/hooks/useDateFormats';
import { useText } from '@/hooks/useText';
import type { Reminder } from '@/lib/db/reminders';
import { removeReminderWithUndo, switchReminder } from '@/store/reminders';
import { IconButton } from '../ui/IconButton';
import { Panel } from '../ui/Panel';
import { Touchable } from '../ui/Touchable';
import { Toggle } from '../ui/Toggle';
import { Text } from '../ui/Text';

type Props = { reminder: Reminder; blocked: boolean; onEdit: () => void };

export function ReminderRow({ reminder, blocked, onEdit }: Props): ReactElement {
  const t = useText();
  const time = useDateFormats().timeText(reminder.time);
  return (
    <Panel testID="reminder-row" style={styles.row}>
      <Touchable aria-label={t('reminders.change', { time })} style={styles.time} onPress={onEdit}>
        <Text variant="heading" tone={reminder.enabled && !blocked ? 'text' : 'muted'}>
          {time}
        </Text>
      </Touchable>
      <Toggle
        label={t('reminders.switch', { time })}
        on={reminder.enabled}
        disabled={blocked}
        onChange={(on) => void switchReminder(reminder, on)}
      />
      <IconButton
        icon="trash-can-outline"
        label={t('reminders.delete', { time })}
        onPress={() => void removeReminderWithUndo(reminder)}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: 8, paddingRight: 8 },
  time: { flex: 1 },
});
