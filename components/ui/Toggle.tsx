import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '@/hooks/usePalette';
import { selectionHaptic } from '@/lib/haptics';
import { Touchable } from './Touchable';

type Props = {
  label: string;
  on: boolean;
  onChange: (on: boolean) => void;
  disabled?: boolean;
  testID?: string;
};

export function Toggle({ label, on, onChange, disabled, testID }: Props): ReactElement {
  const { gold, muted, surface } = usePalette();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={on}
      disabled={disabled}
      testID={testID}
      onPress={() => {
        selectionHaptic();
        onChange(!on);
      }}
    >
      <View
        style={[
          styles.track,
          { borderColor: on ? gold : muted, backgroundColor: on ? gold : surface },
        ]}
      >
        <View
          style={[
            styles.thumb,
            { backgroundColor: on ? surface : muted, alignSelf: on ? 'flex-end' : 'flex-start' },
          ]}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: { width: 48, padding: 3, borderRadius: 14, borderWidth: 1 },
  thumb: { width: 20, height: 20, borderRadius: 10 },
});
