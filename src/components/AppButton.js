import { ActivityIndicator, StyleSheet } from 'react-native';
import { RADIUS, SIZE, SPACE, TONES } from '../constants/theme';
import { useColors } from '../hooks/useColors';
import { AppText } from './AppText';
import { GradientFill } from './GradientFill';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

const VARIANTS = {
  primary: TONES.solid,
  destructive: TONES.solid,
  tinted: TONES.primary,
  neutral: { fill: 'surface', content: 'text' },
  text: { fill: 'transparent', content: 'primaryText' },
};

export const AppButton = ({
  label,
  icon,
  variant = 'primary',
  isCompact = variant === 'text',
  isBusy = false,
  isFlexible = false,
  ...tappableProps
}) => {
  const colors = useColors();
  const { fill, content } = VARIANTS[variant];
  return (
    <Tappable
      aria-label={label}
      aria-busy={isBusy}
      style={[
        styles.button,
        !isCompact && styles.regular,
        isFlexible && styles.flexible,
        { backgroundColor: colors[fill] },
      ]}
      {...tappableProps}
    >
      {variant === 'primary' && <GradientFill direction="horizontal" />}
      {isBusy && <ActivityIndicator aria-hidden color={colors[content]} />}
      {icon && !isBusy && <Icon name={icon} size={20} color={content} />}
      <AppText
        variant={isCompact ? 'strong' : 'button'}
        color={content}
        isCentered
      >
        {label}
      </AppText>
    </Tappable>
  );
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.control,
    overflow: 'hidden',
  },
  regular: { minHeight: SIZE.button },
  flexible: { flex: 1 },
});
