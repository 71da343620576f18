import { useMemo } from 'react';
import { Caption, Heading } from '../../../components/AppText';
import { Notice } from '../../../components/Notice';
import { summarizeStage } from '../../../domain/diagnosis/summarizeStage';
import {
  countOmittedMatches,
  groupStageMatches,
  isMostlyWithdrawn,
} from '../../../domain/funnel/stageBreakdown';
import { useDiagnosis } from '../../../hooks/useDiagnosis';
import { useFocusedMatches } from '../../../hooks/useFocusedMatches';
import { useNow } from '../../../store/storeHooks';
import { formatWindow } from '../../../text/formatDates';
import { STAGE_DEFINITIONS, STAGE_LABELS } from '../../../text/stageText';
import { useFunnel } from '../hooks/useFunnel';
import { describeUncounted } from '../text/stageBreakdownText';
import { EndReasonCountsCard } from './EndReasonCountsCard';
import { StageMatchList } from './StageMatchList';
import { StageResultCard } from './StageResultCard';

export const StageBreakdown = ({ stage, selectedWindowDays }) => {
  const matches = useFocusedMatches();
  const now = useNow();
  const diagnosis = useDiagnosis();
  const funnel = useFunnel(diagnosis, selectedWindowDays);
  const summary = summarizeStage(stage, { funnel, diagnosis });
  const windowDays = summary.testedWindowDays;
  const { groups, omittedCounts } = useMemo(
    () => ({
      groups: groupStageMatches(matches, { stage, now, windowDays }),
      omittedCounts: countOmittedMatches(matches, { stage, now, windowDays }),
    }),
    [matches, stage, now, windowDays],
  );
  const lostMatches = [...groups.stale, ...groups.ended];

  return (
    <StageMatchList groups={groups}>
      <StageResultCard
        summary={summary}
        footnote={describeUncounted({ groups, omittedCounts })}
      />
      <Caption>
        {STAGE_LABELS[stage]}: {STAGE_DEFINITIONS[stage]}.
        {summary.retestResult &&
          ` The matches below are from the ${formatWindow(windowDays)}.`}
      </Caption>
      {isMostlyWithdrawn(groups) && (
        <Notice
          icon="heart-outline"
          title="You passed on most of these"
          body="That’s your call, and it isn’t held against you. If some of it was nerves more than fit, give the next one a chance."
        />
      )}
      {lostMatches.length > 0 && (
        <>
          <Heading>Why they ended</Heading>
          <EndReasonCountsCard
            stage={stage}
            windowDays={windowDays}
            lostMatches={lostMatches}
          />
        </>
      )}
    </StageMatchList>
  );
};
