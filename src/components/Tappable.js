import { Pressable, StyleSheet } from 'react-native';
import { SIZE } from '../constants/theme';
import { usePressCooldown } from '../hooks/usePressCooldown';

/**
 * The base of every control: a role, a 44-point target, and pressed and disabled states.
 * With `hasCooldown`, a press disables it briefly, so that a double tap acts once.
 */
export const Tappable = ({
  role = 'button',
  isDisabled = false,
  hasCooldown = false,
  onPress,
  style,
  ...pressableProps
}) => {
  const { isCoolingDown, handlePress } = usePressCooldown(onPress);
  return (
    <Pressable
      role={role}
      disabled={isDisabled || isCoolingDown}
      onPress={hasCooldown ? handlePress : onPress}
      style={({ pressed }) => [
        styles.target,
        style,
        (pressed || isCoolingDown) && styles.pressed,
        isDisabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
};

const styles = StyleSheet.create({
  target: {
    minHeight: SIZE.touchTarget,
    minWidth: SIZE.touchTarget,
    justifyContent: 'center',
  },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.4 },
});
