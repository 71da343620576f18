import { AppText, Caption } from '../../../components/AppText';
import { Row, SplitRow } from '../../../components/Layout';
import { Tag } from '../../../components/Tag';
import { computeRate } from '../../../domain/funnel/attempts';
import { getBenchmarkRate } from '../../../domain/funnel/benchmarks';
import {
  formatCount,
  formatOutcomes,
  formatPercent,
} from '../../../text/formatNumbers';
import { STAGE_LABELS } from '../../../text/stageText';
import { ChartCard } from './ChartCard';
import { RateMark } from './RateMark';

const summarizeChart = (stage, { points, unit }) => {
  const sumCounts = name =>
    points.reduce((sum, point) => sum + point.counts[stage][name], 0);
  const total = formatOutcomes({
    observed: sumCounts('observed'),
    eligible: sumCounts('eligible'),
  });
  const benchmark = formatPercent(getBenchmarkRate(stage));
  return `${total} over ${formatCount(
    points.length,
    unit,
  )}, against an estimated benchmark of ${benchmark}`;
};

export const StageChart = ({ stage, progress, isLeak }) => {
  const label = STAGE_LABELS[stage];
  const benchmarkRate = getBenchmarkRate(stage);
  const rates = progress.points.map(point => computeRate(point.counts[stage]));

  const header = (
    <SplitRow
      accessible
      role="heading"
      aria-label={`${label}${isLeak ? ', your leak' : ''}: ${summarizeChart(
        stage,
        progress,
      )}`}
    >
      <Row gap="sm">
        <AppText variant="button">{label}</AppText>
        {isLeak && <Tag label="Leak" tone="solid" />}
      </Row>
      <Caption>- - Benchmark {formatPercent(benchmarkRate)}</Caption>
    </SplitRow>
  );

  const renderMark = (index, width) => (
    <RateMark
      width={width}
      rate={rates[index]}
      previousRate={rates[index - 1] ?? null}
      nextRate={rates[index + 1] ?? null}
      benchmarkRate={benchmarkRate}
      color={isLeak ? 'primary' : 'accent'}
      isPartial={progress.points[index].isCurrent}
    />
  );

  return (
    <ChartCard
      name={label}
      header={header}
      progress={progress}
      hasLockedHistory={progress.lockedStages.has(stage)}
      valueLabels={rates.map(rate =>
        rate === null ? null : formatPercent(rate),
      )}
      describePoint={point => formatOutcomes(point.counts[stage])}
      renderMark={renderMark}
    />
  );
};
