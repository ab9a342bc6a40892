import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useDateFormats } from '@/hooks/useDateFormats';
import { useText } from '@/hooks/useText';
import type { WallTime } from '@/lib/clock';
import { timeAsUtcDate, timeOfUtcDate, uses24HourClock } from '@/lib/formatDates';
import { report } from '@/lib/report';
import { Button } from '../ui/Button';

type Props = { time: WallTime; onChange: (time: WallTime) => void };

/** Android's clock is a dialog of its own, which can show no message. It opens above ours. */
export function TimeField({ time, onChange }: Props): ReactElement {
  const t = useText();
  const label = useDateFormats().timeText(time);

  function openClock(): void {
    DateTimePickerAndroid.open({
      mode: 'time',
      value: timeAsUtcDate(time),
      timeZoneName: 'UTC',
      is24Hour: uses24HourClock(),
      onValueChange: (_, date) => onChange(timeOfUtcDate(date)),
    });
  }

  const openAtFirst = useEffectEvent(openClock);
  useEffect(() => {
    openAtFirst();
    return () => void DateTimePickerAndroid.dismiss('time').catch(report);
  }, []);

  return (
    <Button
      kind="plain"
      label={label}
      aria-label={t('reminders.change', { time: label })}
      onPress={openClock}
    />
  );
}
