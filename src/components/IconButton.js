import { StyleSheet } from 'react-native';
import { RADIUS } from '../constants/theme';
import { useColors } from '../hooks/useColors';
import { GradientFill } from './GradientFill';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

const VARIANTS = {
  outlined: { fill: 'card', content: 'text' },
  tinted: { fill: 'primaryTint', content: 'primaryText' },
  primary: { fill: 'primaryFill', content: 'onBrand' },
};

export const IconButton = ({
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
