import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../constants/theme';
import { useColors } from '../hooks/useColors';

const VARIANTS = {
  normal: { track: 'border', fill: 'accent', marker: 'text' },
  leak: { track: 'card', fill: 'primary', marker: 'text' },
  brand: { track: 'onBrandTrack', fill: 'onBrand', marker: 'onBrand' },
};

/** A rate, with a marker at its benchmark if it has one. The text beside it gives the figures. */
export const RateBar = ({
  result: { rate, benchmarkRate },
  variant = 'normal',
  isCompact = false,
}) => {
  const colors = useColors();
  const { track, fill, marker } = VARIANTS[variant];
  return (
    <View aria-hidden style={[styles.container, isCompact && styles.compact]}>
      <View style={[styles.bar, { backgroundColor: colors[track] }]}>
        {rate > 0 && (
          <View
            testID="rate-bar-fill"
            style={[
              styles.bar,
              { width: `${rate * 100}%`, backgroundColor: colors[fill] },
            ]}
          />
        )}
      </View>
      {benchmarkRate !== undefined && (
        <View
          style={[
            styles.marker,
            {
              left: `${benchmarkRate * 100}%`,
              backgroundColor: colors[marker],
            },
          ]}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  container: { height: 18, paddingVertical: 4 },
  compact: { height: 14, marginTop: 2 },
  bar: { flex: 1, minWidth: 6, borderRadius: RADIUS.full },
  marker: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 3,
    marginLeft: -1.5,
    borderRadius: RADIUS.full,
  },
});
