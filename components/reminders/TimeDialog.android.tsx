import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import type { WallTime } from '@/lib/clock';
import { timeAsUtcDate, timeOfUtcDate, uses24HourClock } from '@/lib/formatDates';

type Props = { initial: WallTime; onChoose: (time: WallTime) => void; onCancel: () => void };

export function TimeDialog({ initial, onChoose, onCancel }: Props): null {
  const open = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'time',
      value: timeAsUtcDate(initial),
      timeZoneName: 'UTC',
      is24Hour: uses24HourClock(),
      onValueChange: (_, date) => onChoose(timeOfUtcDate(date)),
      onDismiss: onCancel,
    }),
  );
  useEffect(() => open(), []);
  return null;
}
