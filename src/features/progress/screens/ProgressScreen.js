import { useMemo, useState } from 'react';
import { Caption, Heading } from '../../../components/AppText';
import { EmptyState } from '../../../components/EmptyState';
import { HistoryLockCard } from '../../../components/HistoryLockCard';
import { Column } from '../../../components/Layout';
import { Screen } from '../../../components/Screen';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { TabHeader } from '../../../components/TabHeader';
import { STALE_AFTER_DAYS } from '../../../domain/matches/matchStatus';
import { computeProgress } from '../../../domain/progress/computeProgress';
import { getConfirmedLeakStage } from '../../../domain/diagnosis/diagnosis';
import { RATED_STAGES } from '../../../domain/matches/stages';
import { countDaysAgo } from '../../../domain/calendar/time';
import { useDiagnosis } from '../../../hooks/useDiagnosis';
import { useFocusedMatches } from '../../../hooks/useFocusedMatches';
import { useIsPro } from '../../../hooks/useIsPro';
import { useNow } from '../../../store/storeHooks';
import { formatDate } from '../../../text/formatDates';
import { FirstMatchButton } from '../../../components/FirstMatchButton';
import { StageChart } from '../components/StageChart';
import { TotalsChart } from '../components/TotalsChart';

/** From this much history, Pro can also group by month or quarter. */
const LONG_HISTORY_DAYS = 35;

const UNIT_OPTIONS = [
  { value: 'week', label: 'Weeks' },
  { value: 'month', label: 'Months' },
  { value: 'quarter', label: 'Quarters' },
];

const listStagesLeakFirst = leakStage =>
  leakStage
    ? [leakStage, ...RATED_STAGES.filter(stage => stage !== leakStage)]
    : RATED_STAGES;

export const ProgressScreen = () => {
  const matches = useFocusedMatches();
  const leakStage = getConfirmedLeakStage(useDiagnosis());
  const isPro = useIsPro();
  const now = useNow();
  const [selectedUnit, setSelectedUnit] = useState('week');
  const progress = useMemo(
    () => computeProgress(matches, { now, isPro, unit: selectedUnit }),
    [matches, now, isPro, selectedUnit],
  );
  const { unit, historyStart, hasLockedHistory } = progress;
  const hasLongHistory =
    isPro && countDaysAgo(historyStart, now) >= LONG_HISTORY_DAYS;
  const header = <TabHeader title="Progress" />;

  if (matches.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="stats-chart-outline"
          title="Nothing to chart yet"
          body="Once you log matches, each stage gets a weekly line against its estimated benchmark."
        >
          <FirstMatchButton />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen header={header}>
      {(hasLongHistory || unit !== 'week') && (
        <SegmentedControl
          label="Group by"
          options={UNIT_OPTIONS}
          value={unit}
          onChange={setSelectedUnit}
        />
      )}
      <TotalsChart progress={progress} />
      {hasLockedHistory && (
        <HistoryLockCard
          caption={`Your log goes back to ${formatDate(historyStart)}`}
        />
      )}
      <Column>
        <Heading>Stage by stage</Heading>
        <Caption>Each {unit}, against estimated benchmarks.</Caption>
      </Column>
      {listStagesLeakFirst(leakStage).map(stage => (
        <StageChart
          key={stage}
          stage={stage}
          progress={progress}
          isLeak={stage === leakStage}
        />
      ))}
      <Caption>
        Tap a point for its counts. A match counts in the {unit} that it moved
        on, ended or passed {STALE_AFTER_DAYS} quiet days, so totals can differ
        from your Funnel. A gap is a {unit} with no outcome.
      </Caption>
    </Screen>
  );
};
