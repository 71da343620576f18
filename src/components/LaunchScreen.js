import { StyleSheet, View } from 'react-native';
import { useColors } from '../hooks/useColors';
import { BrandMark } from './BrandMark';

/** Continues the native launch screen while the stored data loads. */
export const LaunchScreen = () => {
  const colors = useColors();
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Opening Dateward"
      style={[styles.screen, { backgroundColor: colors.background }]}
    >
      <BrandMark size={96} />
    </View>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
