import { StyleSheet, View } from 'react-native';
import { GradientFill } from './GradientFill';
import { Icon } from './Icon';

export const BrandMark = ({ size }) => (
  <View
    style={[
      styles.mark,
      { width: size, height: size, borderRadius: size * 0.3 },
    ]}
  >
    <GradientFill />
    <Icon name="funnel" size={size * 0.55} color="onBrand" />
  </View>
);

const styles = StyleSheet.create({
  mark: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
