import Svg, { Line, Rect } from 'react-native-svg';
import { Heading } from '../../../components/AppText';
import { useColors } from '../../../hooks/useColors';
import {
  formatCount,
  formatInteger,
  formatMatchCount,
} from '../../../text/formatNumbers';
import { ChartCard } from './ChartCard';

const HEIGHT = 92;
const BOTTOM_Y = 86;
const MAX_BAR_HEIGHT = 76;
const BAR_WIDTH = 22;

export const MatchCountChart = ({ progress }) => {
  const colors = useColors();
  const counts = progress.points.map(point => point.matchedCount);
  const maxCount = Math.max(1, ...counts);
  const totalCount = counts.reduce((sum, count) => sum + count, 0);

  const renderMark = (index, width) => {
    const barHeight = (counts[index] / maxCount) * MAX_BAR_HEIGHT;
    return (
      <Svg width={width} height={HEIGHT}>
        <Line
          x1={0}
          x2={width}
          y1={BOTTOM_Y}
          y2={BOTTOM_Y}
          stroke={colors.border}
        />
        <Rect
          x={(width - BAR_WIDTH) / 2}
          y={BOTTOM_Y - barHeight}
          width={BAR_WIDTH}
          height={barHeight}
          rx={5}
          fill={colors.accent}
        />
      </Svg>
    );
  };

  return (
    <ChartCard
      name="New matches"
      header={
        <Heading
          variant="button"
          aria-label={`New matches: ${totalCount} over ${formatCount(
            counts.length,
            progress.unit,
          )}`}
        >
          New matches
        </Heading>
      }
      progress={progress}
      valueLabels={counts.map(formatInteger)}
      describePoint={point => formatMatchCount(point.matchedCount)}
      renderMark={renderMark}
    />
  );
};
