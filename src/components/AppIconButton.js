import { StyleSheet } from 'react-native';
import { RADIUS, TONES } from '../constants/theme';
import { useColors } from '../hooks/useColors';
import { GradientFill } from './GradientFill';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

const VARIANTS = {
  outlined: TONES.plain,
  tinted: TONES.primary,
  primary: TONES.solid,
};

export const AppIconButton = ({
  icon,
  label,
  variant = 'outlined',
  ...tappableProps
}) => {
  const colors = useColors();
  const { fill, content } = VARIANTS[variant];
  return (
    <Tappable
      aria-label={label}
      style={[
        styles.button,
        variant === 'outlined' && styles.outlined,
        { backgroundColor: colors[fill], borderColor: colors.border },
      ]}
      {...tappableProps}
    >
      {variant === 'primary' && <GradientFill />}
      <Icon name={icon} color={content} />
    </Tappable>
  );
};

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: RADIUS.tile,
    overflow: 'hidden',
  },
  outlined: { borderWidth: 1 },
});
