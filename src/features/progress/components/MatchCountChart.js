import { Rect } from 'react-native-svg';
import { Heading } from '../../../components/AppText';
import { useColors } from '../../../hooks/useColors';
import { useLogStart } from '../../../hooks/useLogStart';
import {
  formatCount,
  formatInteger,
  formatMatchCount,
} from '../../../text/formatNumbers';
import { ChartCard } from './ChartCard';
import { ColumnCanvas, getY } from './ColumnCanvas';

const BAR_WIDTH = 22;

export const MatchCountChart = ({ progress }) => {
  const colors = useColors();
  const logStart = useLogStart();
  const counts = progress.points.map(point => point.matchedCount);
  const maxCount = Math.max(1, ...counts);
  const totalCount = counts.reduce((sum, count) => sum + count, 0);

  const isLogged = point => point.period.end > logStart;

  const renderMark = (index, width) => {
    const topY = getY(counts[index] / maxCount);
    return (
      <ColumnCanvas width={width}>
        <Rect
          x={(width - BAR_WIDTH) / 2}
          y={topY}
          width={BAR_WIDTH}
          height={getY(0) - topY}
          rx={5}
          fill={colors.accent}
        />
      </ColumnCanvas>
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
      hasLockedHistory={progress.lockedStages.has('matched')}
      valueLabels={progress.points.map(point =>
        isLogged(point) ? formatInteger(point.matchedCount) : null,
      )}
      describePoint={point =>
        isLogged(point)
          ? formatMatchCount(point.matchedCount)
          : 'before your log began'
      }
      renderMark={renderMark}
    />
  );
};
