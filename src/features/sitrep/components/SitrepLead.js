import { AppText, Heading } from '../../../components/AppText';
import { BenchmarkComparison } from '../../../components/BenchmarkComparison';
import { Card } from '../../../components/Card';
import { evaluateStage } from '../../../domain/funnel/stageResult';
import { findHeadlineDelta } from '../../../domain/sitreps/stageDeltas';
import { parseWeekKey } from '../../../domain/calendar/weeks';
import { formatMonthDay } from '../../../text/formatDates';
import { STAGE_LABELS, describeCounts } from '../../../text/stageText';
import { getSitrepHeadline } from '../sitrepText';
import { Celebration } from './Celebration';

/** The top of a sitrep: an open leak, else a celebration, else that there is no leak. */
export const SitrepLead = ({ sitrep, previousSitrep }) => {
  const { leak, hasActivity, weekKey } = sitrep;
  const celebrated = findHeadlineDelta(sitrep, previousSitrep);
  if (celebrated) {
    return <Celebration delta={celebrated} />;
  }
  return (
    <>
      <Heading variant="title">
        {getSitrepHeadline(sitrep, previousSitrep)}
      </Heading>
      {leak ? (
        <Card tone="primary">
          <AppText>
            {!hasActivity && `${STAGE_LABELS[leak.stage]} is your leak. `}
            {describeCounts(leak)} in the {leak.windowDays} days to{' '}
            {formatMonthDay(parseWeekKey(weekKey).end - 1)}.
          </AppText>
          <BenchmarkComparison
            result={evaluateStage(leak.stage, leak)}
            variant="leak"
          />
        </Card>
      ) : (
        <AppText color="mutedText">
          {hasActivity
            ? 'No stage is clearly under its estimated benchmark. Every match you log makes the picture sharper.'
            : 'No confirmed leak. A week off is fine. Add anything you missed with its real day: it will count in Funnel and Progress, though this sitrep stays as it is.'}
        </AppText>
      )}
    </>
  );
};
