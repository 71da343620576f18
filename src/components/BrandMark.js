import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useColors } from '../hooks/useColors';
import { GradientFill } from './GradientFill';

// The shape of assets/logo.svg, which the native launch screens show.
const FUNNEL_PATH = 'M27 31H73L55 53V74L45 69V53Z';
const CORNER_RATIO = 0.26;

export const BrandMark = ({ size }) => {
  const colors = useColors();
  return (
    <View
      aria-hidden
      style={[styles.mark, { borderRadius: size * CORNER_RATIO }]}
    >
      <GradientFill />
      <View>
        <Svg width={size} height={size} viewBox="0 0 100 100">
          <Path
            d={FUNNEL_PATH}
            fill={colors.onBrand}
            stroke={colors.onBrand}
            strokeWidth={7}
            strokeLinejoin="round"
          />
        </Svg>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  mark: { overflow: 'hidden' },
});
