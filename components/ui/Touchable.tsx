import { useEffect, useId, type ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type Role,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { acceptTap, shieldSpotOf } from '@/store/lastTap';

export type TouchableProps = Omit<PressableProps, 'style'> & {
  style?: StyleProp<ViewStyle>;
  /** Every quick tap counts, as on a stepper's arrows. Checkboxes, radios and switches are so already. */
  repeatable?: boolean;
};

const REPEATABLE_ROLES: Role[] = ['checkbox', 'radio', 'switch'];

/** A control that a thumb can hit, that shows its state, and that takes a double tap as one tap. */
export function Touchable({
  role = 'button',
  repeatable = REPEATABLE_ROLES.includes(role),
  style,
  onPress,
  ...rest
}: TouchableProps): ReactElement {
  const control = useId();
  useEffect(() => () => shieldSpotOf(control), [control]);

  function press(event: GestureResponderEvent): void {
    const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
    // A press from a keyboard or a screen reader has no position.
    if (!(x || y) || acceptTap({ x, y, control, shielded: !repeatable })) onPress?.(event);
  }

  return (
    <Pressable
      {...rest}
      role={role}
      onPress={press}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        rest.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: 44, minHeight: 44, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
