import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../constants/theme';
import { useColors } from '../hooks/useColors';
import { formatPercent } from '../text/formatNumbers';

const VARIANTS = {
  normal: { track: 'border', fill: 'accent', marker: 'text' },
  leak: { track: 'card', fill: 'primary', marker: 'text' },
  brand: { track: 'onBrandTrack', fill: 'onBrand', marker: 'onBrand' },
};

/** A stage's rate, with a marker at its benchmark. The text beside it gives both figures. */
export const RateBar = ({ result, variant = 'normal' }) => {
  const colors = useColors();
  const { track, fill, marker } = VARIANTS[variant];
  return (
    <View aria-hidden style={styles.container}>
      <View style={[styles.bar, { backgroundColor: colors[track] }]}>
        {result.rate !== null && (
          <View
            style={[
              styles.bar,
              {
                width: formatPercent(result.rate),
                backgroundColor: colors[fill],
              },
            ]}
          />
        )}
      </View>
      <View
        style={[
          styles.marker,
          {
            left: formatPercent(result.benchmarkRate),
            backgroundColor: colors[marker],
          },
        ]}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  container: { height: 18, justifyContent: 'center' },
  bar: { height: 10, minWidth: 6, borderRadius: RADIUS.full },
  marker: {
    position: 'absolute',
    width: 3,
    height: 18,
    marginLeft: -1.5,
    borderRadius: RADIUS.full,
  },
});
