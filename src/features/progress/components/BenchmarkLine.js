import { Line } from 'react-native-svg';
import { useColors } from '../../../hooks/useColors';

const TARGET_DASH_PERIOD = 8;

/** A whole number of dashes fills `width`, so the lines of adjacent columns join evenly. */
export const BenchmarkLine = ({ width, y }) => {
  const colors = useColors();
  const dashLength = width / Math.round(width / TARGET_DASH_PERIOD) / 2;
  return (
    <Line
      x1={0}
      x2={width}
      y1={y}
      y2={y}
      stroke={colors.control}
      strokeWidth={1.5}
      strokeDasharray={[dashLength, dashLength]}
    />
  );
};
