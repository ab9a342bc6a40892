import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { useScheme } from '@/hooks/usePalette';
import type { WallTime } from '@/lib/clock';
import { timeAsUtcDate, timeOfUtcDate } from '@/lib/formatDates';

type Props = { time: WallTime; onChange: (time: WallTime) => void };

/** iOS's wheels, in the device's 12- or 24-hour form. */
export function TimeField({ time, onChange }: Props): ReactElement {
  return (
    <DateTimePicker
      mode="time"
      display="spinner"
      timeZoneName="UTC"
      themeVariant={useScheme()}
      style={{ alignSelf: 'center' }}
      value={timeAsUtcDate(time)}
      onValueChange={(_, date) => onChange(timeOfUtcDate(date))}
    />
  );
}
