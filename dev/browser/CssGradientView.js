import { StyleSheet, View } from 'react-native';

export const CssGradientView = ({ colors, start, end }) => {
  const angle = Math.atan2(end.x - start.x, start.y - end.y);
  const backgroundImage = `linear-gradient(${angle}rad, ${colors.join(', ')})`;
  return (
    <View
      style={[StyleSheet.absoluteFill, styles.gradient, { backgroundImage }]}
    />
  );
};

const styles = StyleSheet.create({
  gradient: { pointerEvents: 'none' },
});
