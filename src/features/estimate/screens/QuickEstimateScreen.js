import { useState } from 'react';
import { AppButton } from '../../../components/AppButton';
import { AppText, Caption, Heading } from '../../../components/AppText';
import { BrandMark } from '../../../components/BrandMark';
import { Card } from '../../../components/Card';
import { FormScreen } from '../../../components/FormScreen';
import { Row } from '../../../components/Layout';
import { StackHeader } from '../../../components/StackHeader';
import { Stepper } from '../../../components/Stepper';
import {
  ESTIMATE_WINDOW_DAYS,
  capCounts,
  getMaxCount,
} from '../../../domain/estimate/estimate';
import { STAGES } from '../../../domain/matches/stages';
import { resetToTab } from '../resetToTab';
import { useSettingsStore, useSnackbarStore } from '../../../store/storeHooks';
import { STAGE_DEFINITIONS, STAGE_LABELS } from '../../../text/stageText';

const Wordmark = () => (
  <Row gap="sm">
    <BrandMark size={34} />
    <AppText variant="heading" color="primaryText">
      Dateward
    </AppText>
  </Row>
);

const getMaxMessage = index =>
  index === 0
    ? undefined
    : `This can’t be more than ${
        STAGE_LABELS[STAGES[index - 1]]
      }. Raise that first.`;

/** Welcome on first launch, and a pushed screen when `isOnboarded` is in its params. */
export const QuickEstimateScreen = ({ navigation, route }) => {
  const completeOnboarding = useSettingsStore(
    state => state.completeOnboarding,
  );
  const showError = useSnackbarStore(state => state.showError);
  // Uncapped until typing ends, so the "2" on the way to "25" does not lower the later counts.
  const [enteredCounts, setEnteredCounts] = useState(STAGES.map(() => 0));
  const [invalidStages, setInvalidStages] = useState([]);
  const counts = capCounts(enteredCounts);
  const isWelcome = !route.params?.isOnboarded;

  const changeCount = (stage, value) => {
    const otherStages = invalidStages.filter(other => other !== stage);
    setInvalidStages(value === null ? [...otherStages, stage] : otherStages);
    setEnteredCounts(previous =>
      previous.map((count, index) =>
        STAGES[index] === stage ? value ?? count : count,
      ),
    );
  };

  const skipEstimate = () =>
    completeOnboarding().then(() => resetToTab(navigation, 'Log'), showError);

  const footer = (
    <>
      <AppButton
        label="Find my leak"
        isDisabled={invalidStages.length > 0}
        onPress={() => navigation.navigate('Plan', { counts })}
      />
      {isWelcome && (
        <AppButton
          label="Skip and start logging"
          variant="text"
          onPress={skipEstimate}
        />
      )}
    </>
  );

  return (
    <FormScreen
      hasGradient
      header={isWelcome ? <Wordmark /> : <StackHeader title="Quick estimate" />}
      footer={footer}
    >
      <Heading variant="title">Where do your matches slip away?</Heading>
      <AppText color="mutedText">
        Roughly how did your last {ESTIMATE_WINDOW_DAYS} days go? No account,
        and it stays on your phone.
      </AppText>
      <Card gap="md">
        {STAGES.map((stage, index) => (
          <Stepper
            key={stage}
            label={STAGE_LABELS[stage]}
            caption={STAGE_DEFINITIONS[stage]}
            value={counts[index]}
            max={getMaxCount(counts, index)}
            maxMessage={getMaxMessage(index)}
            onChange={value => changeCount(stage, value)}
            onCommit={() => setEnteredCounts(capCounts)}
          />
        ))}
      </Card>
      <Caption>
        Leave out fake profiles, and matches you couldn’t write to or didn’t
        want.
      </Caption>
    </FormScreen>
  );
};
