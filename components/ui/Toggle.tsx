import { useEffect, useRef, useState, type ReactElement } from 'react';
import { AccessibilityInfo, Animated, Platform, StyleSheet, View } from 'react-native';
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

const THUMB_TRAVEL = 20;

async function slide(offset: Animated.Value, toValue: number): Promise<void> {
  const duration = (await AccessibilityInfo.isReduceMotionEnabled()) ? 0 : 160;
  Animated.timing(offset, { toValue, duration, useNativeDriver: Platform.OS !== 'web' }).start();
}

export function Toggle({ label, on, onChange, disabled, testID }: Props): ReactElement {
  const { gold, muted, surface } = usePalette();
  const target = on ? THUMB_TRAVEL : 0;
  const [offset] = useState(() => new Animated.Value(target));
  const lastTarget = useRef(target);

  useEffect(() => {
    if (target !== lastTarget.current) void slide(offset, target);
    lastTarget.current = target;
  }, [offset, target]);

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
        <Animated.View
          style={[
            styles.thumb,
            { backgroundColor: on ? surface : muted, transform: [{ translateX: offset }] },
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
