import type { ReactElement } from 'react';
import { usePalette } from '@/hooks/usePalette';
import { useText } from '@/hooks/useText';
import type { WallTime } from '@/lib/clock';

type Props = { time: WallTime; onChange: (time: WallTime) => void };

export function TimeField({ time, onChange }: Props): ReactElement {
  const t = useText();
  const { text, background, border } = usePalette();
  return (
    <input
      type="time"
      aria-label={t('reminders.time')}
      value={time}
      onChange={(event) => onChange(event.target.value)}
      style={{
        color: text,
        background,
        border: `1px solid ${border}`,
        borderRadius: 14,
        padding: 14,
        font: '20px Inter_400Regular',
      }}
    />
  );
}
