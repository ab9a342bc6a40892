import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { usePalette } from '@/hooks/usePalette';
import { selectionHaptic } from '@/lib/haptics';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { Text } from './Text';

type Props = {
  label: string;
  chosen: boolean;
  onPress: () => void;
  role?: 'checkbox' | 'radio';
  disabled?: boolean;
  testID?: string;
};

export function Chip({
  label,
  chosen,
  onPress,
  role = 'checkbox',
  disabled,
  testID,
}: Props): ReactElement {
  const palette = usePalette();
  const look = chosen
    ? { borderColor: palette.gold, backgroundColor: palette.goldTint }
    : { borderColor: palette.border, backgroundColor: palette.surface, paddingHorizontal: 22 };
  return (
    <Touchable
      role={role}
      aria-checked={chosen}
      disabled={disabled}
      testID={testID}
      style={styles.target}
      onPress={() => {
        selectionHaptic();
        onPress();
      }}
    >
      <View style={[styles.chip, look]}>
        {chosen && (
          <View style={styles.tick}>
            <Icon name="check" size={16} color={palette.gold} />
          </View>
        )}
        <Text tone={chosen ? 'text' : 'muted'} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

export function ChipGroup({ style, ...rest }: ViewProps & { children: ReactNode }): ReactElement {
  return <View role="group" style={[styles.group, style]} {...rest} />;
}

const styles = StyleSheet.create({
  target: { maxWidth: '100%' },
  // A chip has the same width with and without its tick, so a tap moves no other chip.
  chip: {
    minHeight: 40,
    borderRadius: 28,
    paddingVertical: 4,
    borderWidth: 1,
    paddingHorizontal: 12,
    flexDirection: 'row',
    alignItems: 'center',
  },
  label: { flexShrink: 1 },
  tick: { width: 20 },
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, rowGap: 4 },
});
