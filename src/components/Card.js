import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, TONES } from '../constants/theme';
import { useColors } from '../hooks/useColors';
import { Tappable } from './Tappable';

/** Becomes a control when it has `onPress`. */
export const Card = ({
  tone = 'plain',
  gap = 'sm',
  isHighlighted = false,
  style,
  ...containerProps
}) => {
  const colors = useColors();
  const Container = containerProps.onPress ? Tappable : View;
  const backgroundColor = colors[TONES[tone].fill];
  const restingBorderColor = tone === 'plain' ? colors.border : backgroundColor;
  const borderColor = isHighlighted ? colors.primary : restingBorderColor;
  return (
    <Container
      style={[
        styles.card,
        { backgroundColor, borderColor, gap: SPACE[gap] },
        style,
      ]}
      {...containerProps}
    />
  );
};

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.card,
    borderWidth: 1,
  },
});
