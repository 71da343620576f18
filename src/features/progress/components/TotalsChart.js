import { Heading } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { CountTiles } from '../../../components/CountTiles';
import { sumPoints } from '../../../domain/progress/computeProgress';
import { useLogStart } from '../../../hooks/useLogStart';
import { formatDate } from '../../../text/formatDates';
import { formatCount } from '../../../text/formatNumbers';
import { STEP_TOTALS, listStepTotals } from '../../../text/stepTotalText';
import { PeriodChart } from './PeriodChart';
import { StepBars, StepRowLabels } from './StepBars';

const NO_BREAK_SPACE = '\u00A0';

const mapTotals = getValue =>
  Object.fromEntries(STEP_TOTALS.map(({ stage }) => [stage, getValue(stage)]));

const describeTotals = stepCounts =>
  listStepTotals(stepCounts)
    .map(({ count, singular, plural }) =>
      formatCount(count, singular, plural).replace(' ', NO_BREAK_SPACE),
    )
    .join(', ');

export const TotalsChart = ({ progress }) => {
  const logStart = useLogStart();
  const { points, hasLockedHistory } = progress;
  const totalCounts = mapTotals(stage =>
    sumPoints(points, point => point.stepCounts[stage]),
  );
  const maxCounts = mapTotals(stage =>
    Math.max(...points.map(point => point.stepCounts[stage])),
  );

  const isLogged = point => point.isCurrent || point.period.end > logStart;

  const renderMark = index => (
    <StepBars
      stepCounts={points[index].stepCounts}
      maxCounts={maxCounts}
      isLogged={isLogged(points[index])}
    />
  );

  return (
    <>
      <Heading>Since {formatDate(points[0].period.start)}</Heading>
      <CountTiles tiles={listStepTotals(totalCounts)} />
      <Card>
        <PeriodChart
          name="Totals"
          progress={progress}
          defaultPoint={points[points.length - 1]}
          hasLockedHistory={hasLockedHistory}
          describePoint={point =>
            isLogged(point)
              ? describeTotals(point.stepCounts)
              : 'before your log began'
          }
          renderMark={renderMark}
        >
          <StepRowLabels />
        </PeriodChart>
      </Card>
    </>
  );
};
