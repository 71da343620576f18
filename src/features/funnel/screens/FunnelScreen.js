import { useState } from 'react';
import { Caption } from '../../../components/AppText';
import { CoachLink } from '../../../components/CoachLink';
import { FirstMatchButton } from '../../../components/FirstMatchButton';
import { Row } from '../../../components/Layout';
import { Screen } from '../../../components/Screen';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { TabHeader } from '../../../components/TabHeader';
import { TextLink } from '../../../components/TextLink';
import { ALL_TIME, RECENT_WINDOW_DAYS } from '../../../domain/funnel/funnel';
import { useDiagnosis } from '../../../hooks/useDiagnosis';
import { useFocusedMatches } from '../../../hooks/useFocusedMatches';
import { useIsPro } from '../../../hooks/useIsPro';
import { DiagnosisHeadline } from '../components/DiagnosisHeadline';
import { LogFunnel } from '../components/LogFunnel';
import { SourceAppTable } from '../components/SourceAppTable';
import { useFunnel } from '../hooks/useFunnel';

export const FunnelScreen = ({ navigation }) => {
  const matches = useFocusedMatches();
  const diagnosis = useDiagnosis();
  const isPro = useIsPro();
  // The choice is kept through the Paywall, and takes effect with the purchase.
  const [selectedWindowDays, setSelectedWindowDays] =
    useState(RECENT_WINDOW_DAYS);
  const windowDays = isPro ? selectedWindowDays : RECENT_WINDOW_DAYS;
  const funnel = useFunnel(diagnosis, windowDays);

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
      <LogFunnel funnel={funnel} diagnosis={diagnosis} />
      <SourceAppTable matches={matches} windowDays={windowDays} />
      <Row>
        <Caption isFlexible>Benchmarks are researched estimates.</Caption>
        <TextLink
          label="Sources"
          onPress={() => navigation.navigate('BenchmarkSources')}
        />
      </Row>
      <CoachLink title="Stuck in a conversation?" />
    </Screen>
  );
};
