import { AppText, Caption } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Row, SplitRow, WrappingRow } from '../../../components/Layout';
import { Tag } from '../../../components/Tag';
import { computeRate } from '../../../domain/funnel/attempts';
import { getBenchmarkRate } from '../../../domain/funnel/benchmarks';
import { sumPoints } from '../../../domain/progress/computeProgress';
import {
  formatCount,
  formatOutcomes,
  formatPercent,
  formatRate,
} from '../../../text/formatNumbers';
import { STAGE_LABELS } from '../../../text/stageText';
import { BenchmarkLegend } from './BenchmarkLegend';
import { ChartLabel } from './ChartLabel';
import { LockMarker } from './LockMarker';
import { PeriodChart } from './PeriodChart';
import { RateMark } from './RateMark';

const summarizeChart = ({ stage, progress: { points, unit }, isLeak }) => {
  const name = STAGE_LABELS[stage] + (isLeak ? ', your leak' : '');
  const total = formatOutcomes({
    observed: sumPoints(points, point => point.outcomeCounts[stage].observed),
    eligible: sumPoints(points, point => point.outcomeCounts[stage].eligible),
  });
  const range = formatCount(points.length, unit);
  const benchmark = formatPercent(getBenchmarkRate(stage));
  return `${name}: ${total} over ${range}, against an estimated benchmark of ${benchmark}`;
};

const StageHeader = ({ chart, isFlexible, children }) => (
  <SplitRow
    accessible
    role="heading"
    aria-label={summarizeChart(chart)}
    isFlexible={isFlexible}
  >
    <WrappingRow>
      <AppText variant="button">{STAGE_LABELS[chart.stage]}</AppText>
      {chart.isLeak && <Tag label="Leak" tone="solid" />}
    </WrappingRow>
    {children}
  </SplitRow>
);

/** A stage's rate per period, or a single line of text when it has no outcome. */
export const StageChart = chart => {
  const { stage, progress, isLeak } = chart;
  const { points, lockedStages } = progress;
  const benchmarkRate = getBenchmarkRate(stage);
  const hasLockedHistory = lockedStages.includes(stage);
  const rates = points.map(point => computeRate(point.outcomeCounts[stage]));
  const latestRatedPoint = points.findLast((_, index) => rates[index] !== null);

  if (!latestRatedPoint) {
    return (
      <Card>
        <Row gap="sm">
          <StageHeader chart={chart} isFlexible>
            <Caption>
              {hasLockedHistory ? 'No recent outcome' : 'No outcome yet'}
            </Caption>
          </StageHeader>
          {hasLockedHistory && <LockMarker />}
        </Row>
      </Card>
    );
  }

  const renderMark = (index, width) => (
    <>
      <RateMark
        width={width}
        rate={rates[index]}
        previousRate={rates[index - 1] ?? null}
        nextRate={rates[index + 1] ?? null}
        benchmarkRate={benchmarkRate}
        color={isLeak ? 'primary' : 'accent'}
        isPartial={points[index].isCurrent}
      />
      <ChartLabel>
        {rates[index] === null
          ? '–'
          : formatRate({ rate: rates[index], benchmarkRate })}
      </ChartLabel>
    </>
  );

  return (
    <Card gap="xs">
      <StageHeader chart={chart}>
        <BenchmarkLegend benchmarkRate={benchmarkRate} />
      </StageHeader>
      <PeriodChart
        name={STAGE_LABELS[stage]}
        progress={progress}
        defaultPoint={latestRatedPoint}
        hasLockedHistory={hasLockedHistory}
        describePoint={point => formatOutcomes(point.outcomeCounts[stage])}
        renderMark={renderMark}
      />
    </Card>
  );
};
