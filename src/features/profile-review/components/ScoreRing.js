import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { AppText } from '../../../components/AppText';
import { useColors } from '../../../hooks/useColors';

const DIAMETER = 72;
const STROKE_WIDTH = 7;
const CENTER = DIAMETER / 2;
const RING_RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;
const RING_PROPS = {
  cx: CENTER,
  cy: CENTER,
  r: RING_RADIUS,
  fill: 'none',
  strokeWidth: STROKE_WIDTH,
};

export const ScoreRing = ({ score }) => {
  const colors = useColors();
  return (
    <View
      accessible
      role="img"
      aria-label={`${score} out of 100`}
      style={styles.container}
    >
      <View style={styles.ring}>
        <Svg width={DIAMETER} height={DIAMETER}>
          <Circle {...RING_PROPS} stroke={colors.border} />
          <Circle
            {...RING_PROPS}
            stroke={colors.primary}
            strokeDasharray={[(score / 100) * CIRCUMFERENCE, CIRCUMFERENCE]}
            strokeLinecap="round"
          />
        </Svg>
      </View>
      <AppText variant="subtitle" allowFontScaling={false}>
        {score}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  container: {
    width: DIAMETER,
    height: DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
