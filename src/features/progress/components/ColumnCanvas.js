import Svg, { Line } from 'react-native-svg';
import { useColors } from '../../../hooks/useColors';

const HEIGHT = 100;
const TOP_Y = 12;
const BOTTOM_Y = 90;

/** Maps a `fraction` of the chart's height to a y coordinate. */
export const getY = fraction => BOTTOM_Y - fraction * (BOTTOM_Y - TOP_Y);

/** The SVG of one chart column, with its part of the baseline. */
export const ColumnCanvas = ({ width, children }) => {
  const colors = useColors();
  return (
    <Svg width={width} height={HEIGHT}>
      <Line
        x1={0}
        x2={width}
        y1={BOTTOM_Y}
        y2={BOTTOM_Y}
        stroke={colors.border}
      />
      {children}
    </Svg>
  );
};
