import { useMemo, useState } from 'react';
import { AppText, Caption } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { SplitRow } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { TabHeader } from '../../../components/TabHeader';
import { TextLink } from '../../../components/TextLink';
import {
  findRetestResult,
  getConfirmedLeakStage,
} from '../../../domain/diagnosis/diagnosis';
import {
  ALL_TIME,
  RECENT_WINDOW_DAYS,
  computeFunnel,
  isAwaitingFirstLoss,
  listStageResults,
} from '../../../domain/funnel/funnel';
import { findLeakStage } from '../../../domain/funnel/stageResult';
import { useDiagnosis } from '../../../hooks/useDiagnosis';
import { useFocusedMatches } from '../../../hooks/useFocusedMatches';
import { useIsPro } from '../../../hooks/useIsPro';
import { useNow } from '../../../store/storeHooks';
import { formatCount, formatInteger } from '../../../text/formatNumbers';
import { CoachLink } from '../../../components/CoachLink';
import { FirstMatchButton } from '../../../components/FirstMatchButton';
import { DiagnosisHeadline } from '../components/DiagnosisHeadline';
import { StageCard } from '../components/StageCard';
import { PENDING_EXPLANATION } from '../diagnosisText';

export const FunnelScreen = ({ navigation }) => {
  const matches = useFocusedMatches();
  const diagnosis = useDiagnosis();
  const isPro = useIsPro();
  const now = useNow();
  // The choice is kept through the Paywall, and takes effect with the purchase.
  const [selectedWindowDays, setSelectedWindowDays] =
    useState(RECENT_WINDOW_DAYS);
  const windowDays = isPro ? selectedWindowDays : RECENT_WINDOW_DAYS;
  const funnel = useMemo(
    () => computeFunnel(matches, { now, windowDays }),
    [matches, now, windowDays],
  );
  const results = listStageResults(funnel);
  const chosenLeakStage = findLeakStage(results);

  const selectWindow = value => {
    setSelectedWindowDays(value);
    if (value === ALL_TIME && !isPro) {
      navigation.navigate('Paywall', { reason: 'history' });
    }
  };

  return (
    <Screen
      header={<TabHeader title="Funnel" />}
      footer={matches.length === 0 && <FirstMatchButton />}
    >
      <DiagnosisHeadline diagnosis={diagnosis} />
      <SegmentedControl
        label="Range"
        options={[
          { value: RECENT_WINDOW_DAYS, label: '4 weeks' },
          { value: ALL_TIME, label: 'All time', isLocked: !isPro },
        ]}
        value={windowDays}
        onChange={selectWindow}
      />
      {isAwaitingFirstLoss(funnel) && !getConfirmedLeakStage(diagnosis) && (
        <Notice title="Early rates run high" body={PENDING_EXPLANATION} />
      )}
      <Card
        gap="xs"
        accessible
        role="group"
        aria-label={`Matched ${funnel.matchedCount}`}
      >
        <SplitRow>
          <AppText variant="strong">Matched</AppText>
          <AppText variant="heading">
            {formatInteger(funnel.matchedCount)}
          </AppText>
        </SplitRow>
        {funnel.inboundCount > 0 && (
          <Caption>
            {formatCount(funnel.inboundCount, 'writes', 'write')} first, so they
            don’t count in Opened or Replied.
          </Caption>
        )}
      </Card>
      {results.map(result => (
        <StageCard
          key={result.stage}
          result={result}
          isChosenLeak={result.stage === chosenLeakStage}
          retestResult={findRetestResult(diagnosis, result.stage)}
          onPress={() =>
            navigation.navigate('StageDetail', {
              stage: result.stage,
              windowDays,
            })
          }
        />
      ))}
      <CoachLink title="Stuck in a conversation?" />
      <SplitRow>
        <Caption>Benchmarks are researched estimates.</Caption>
        <TextLink
          label="Sources"
          onPress={() => navigation.navigate('BenchmarkSources')}
        />
      </SplitRow>
    </Screen>
  );
};
