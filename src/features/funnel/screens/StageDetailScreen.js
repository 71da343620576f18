import { AppButton } from '../../../components/AppButton';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { StackHeader } from '../../../components/StackHeader';
import { ALL_TIME, RECENT_WINDOW_DAYS } from '../../../domain/funnel/funnel';
import { useIsPro } from '../../../hooks/useIsPro';
import { STAGE_LABELS } from '../../../text/stageText';
import { StageBreakdown } from '../components/StageBreakdown';
import { StageMissionButton } from '../components/StageMissionButton';

export const StageDetailScreen = ({ navigation, route }) => {
  const { stage, windowDays } = route.params;
  const isPro = useIsPro();
  const header = <StackHeader title={STAGE_LABELS[stage]} />;

  if (windowDays === ALL_TIME && !isPro) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="lock-closed-outline"
          title="All time is part of Pro"
          body="Your older matches are kept. The last 4 weeks and your diagnosis stay free."
        >
          <AppButton
            label="Unlock with Pro"
            onPress={() =>
              navigation.navigate('Paywall', { reason: 'history' })
            }
          />
          <AppButton
            label="Show the last 4 weeks"
            variant="text"
            onPress={() =>
              navigation.setParams({ windowDays: RECENT_WINDOW_DAYS })
            }
          />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen
      header={header}
      footer={<StageMissionButton stage={stage} />}
      isScrollable={false}
    >
      <StageBreakdown stage={stage} selectedWindowDays={windowDays} />
    </Screen>
  );
};
