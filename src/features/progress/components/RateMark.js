import Svg, { Circle, Line } from 'react-native-svg';
import { useColors } from '../../../hooks/useColors';
import { BenchmarkLine } from './BenchmarkLine';

const HEIGHT = 100;
const TOP_Y = 12;
const BOTTOM_Y = 90;

const getY = rate => BOTTOM_Y - rate * (BOTTOM_Y - TOP_Y);

/**
 * One column of a line chart: its point, and the half of each segment that lies
 * inside it. A null rate is a gap, which no segment crosses.
 */
export const RateMark = ({
  width,
  rate,
  previousRate,
  nextRate,
  benchmarkRate,
  color,
  isPartial,
}) => {
  const colors = useColors();
  const centerX = width / 2;

  const renderSegment = (edgeX, adjacentRate) =>
    adjacentRate !== null && (
      <Line
        x1={centerX}
        y1={getY(rate)}
        x2={edgeX}
        y2={getY((rate + adjacentRate) / 2)}
        stroke={colors[color]}
        strokeWidth={2.5}
        strokeLinecap="square"
      />
    );

  return (
    <Svg width={width} height={HEIGHT}>
      <Line
        x1={0}
        x2={width}
        y1={BOTTOM_Y}
        y2={BOTTOM_Y}
        stroke={colors.border}
      />
      <BenchmarkLine width={width} y={getY(benchmarkRate)} />
      {rate !== null && (
        <>
          {renderSegment(0, previousRate)}
          {renderSegment(width, nextRate)}
          <Circle
            cx={centerX}
            cy={getY(rate)}
            r={4.5}
            fill={isPartial ? colors.card : colors[color]}
            stroke={colors[color]}
            strokeWidth={2.5}
          />
        </>
      )}
    </Svg>
  );
};
