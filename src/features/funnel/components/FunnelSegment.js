import { StyleSheet, View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';
import { useColors } from '../../../hooks/useColors';

/** The width of a share of 0, in percent. */
const MIN_WIDTH = 14;

const getInset = share => ((100 - MIN_WIDTH) * (1 - share)) / 2;

/** One stage of the funnel's shape. It stretches to its row, so it follows large text. */
export const FunnelSegment = ({ entryShare, exitShare, color }) => {
  const colors = useColors();
  const top = getInset(entryShare);
  const bottom = getInset(exitShare);
  return (
    <View aria-hidden style={styles.segment}>
      <View style={StyleSheet.absoluteFill}>
        <Svg
          width="100%"
          height="100%"
          viewBox="0 0 100 100"
          preserveAspectRatio="none"
        >
          <Polygon
            points={`${top},0 ${100 - top},0 ${100 - bottom},100 ${bottom},100`}
            fill={colors[color]}
          />
        </Svg>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  segment: { flex: 1, minWidth: 40, maxWidth: 96, marginVertical: 1.5 },
});
