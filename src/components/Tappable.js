import { Pressable, StyleSheet } from 'react-native';
import { SIZE } from '../constants/theme';

/** The base of every control: a role, a 44-point target, and pressed and disabled states. */
export const Tappable = ({
  role = 'button',
  isDisabled = false,
  style,
  ...pressableProps
}) => (
  <Pressable
    role={role}
    disabled={isDisabled}
    style={({ pressed }) => [
      styles.target,
      style,
      pressed && styles.pressed,
      isDisabled && styles.disabled,
    ]}
    {...pressableProps}
  />
);

const styles = StyleSheet.create({
  target: {
    minHeight: SIZE.touchTarget,
    minWidth: SIZE.touchTarget,
    justifyContent: 'center',
  },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.4 },
});
