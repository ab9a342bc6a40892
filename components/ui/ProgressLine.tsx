import type { ReactElement } from 'react';
import { View } from 'react-native';
import { usePalette } from '@/hooks/usePalette';

type Props = { label: string; value: number; total: number };

export function ProgressLine({ label, value, total }: Props): ReactElement {
  const { border, gold } = usePalette();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={value}
      style={{ flexGrow: 1, height: 2, backgroundColor: border }}
    >
      <View
        style={{
          height: 2,
          minWidth: 2,
          width: `${(100 * value) / total}%`,
          backgroundColor: gold,
        }}
      />
    </View>
  );
}
