import { StyleSheet, Text } from 'react-native';
import { MAX_FONT_SCALE, TEXT_STYLES } from '../constants/theme';
import { useColors } from '../hooks/useColors';

/** `variant` names a text style, and `color` a palette colour. */
export const AppText = ({
  variant = 'body',
  color = 'text',
  isCentered = false,
  isFlexible = false,
  style,
  ...textProps
}) => {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={variant === 'title' ? 1.4 : MAX_FONT_SCALE}
      style={[
        styles.text,
        TEXT_STYLES[variant],
        { color: colors[color] },
        isCentered && styles.centered,
        isFlexible && styles.flexible,
        style,
      ]}
      {...textProps}
    />
  );
};

export const Heading = props => (
  <AppText role="heading" variant="heading" {...props} />
);

export const Caption = props => (
  <AppText variant="caption" color="mutedText" {...props} />
);

const styles = StyleSheet.create({
  // With Yoga's default of 0, a text overflows its row instead of wrapping.
  text: { flexShrink: 1 },
  centered: { textAlign: 'center' },
  flexible: { flex: 1 },
});
