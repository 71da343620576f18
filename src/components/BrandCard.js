import { StyleSheet, View } from 'react-native';
import { BRAND_SHADOW, RADIUS, SPACE } from '../constants/theme';
import { useColors } from '../hooks/useColors';
import { GradientFill } from './GradientFill';

/** A card on the brand gradient. Its content uses the `onBrand` colour. */
export const BrandCard = ({ style, children }) => {
  const colors = useColors();
  return (
    <View style={styles.shadow}>
      <View
        style={[styles.card, { backgroundColor: colors.primaryFill }, style]}
      >
        <GradientFill />
        {children}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  shadow: { borderRadius: RADIUS.card, boxShadow: BRAND_SHADOW },
  card: {
    gap: SPACE.sm,
    padding: SPACE.xl,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
  },
});
