import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppButton } from '../../../components/AppButton';
import { AppText, Caption, Heading } from '../../../components/AppText';
import { BrandMark } from '../../../components/BrandMark';
import { Card } from '../../../components/Card';
import { FormScreen } from '../../../components/FormScreen';
import { Column, Row } from '../../../components/Layout';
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
  const counts = capCounts(enteredCounts);
  const isWelcome = !route.params?.isOnboarded;

  const changeCount = (changedIndex, value) =>
    setEnteredCounts(previous =>
      previous.map((count, index) => (index === changedIndex ? value : count)),
    );

  const skipEstimate = () =>
    completeOnboarding().then(() => resetToTab(navigation, 'Log'), showError);

  return (
    <FormScreen
      hasGradient
      header={isWelcome ? <Wordmark /> : <StackHeader title="Quick estimate" />}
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
            onChange={value => changeCount(index, value)}
            onCommit={() => setEnteredCounts(capCounts)}
          />
        ))}
      </Card>
      <Caption>
        Leave out matches you couldn’t write to, such as expired ones on Bumble.
      </Caption>
      {/* After the list, so that a short phone cannot submit with steppers unseen. */}
      <Column gap="sm" style={styles.actions}>
        <AppButton
          label="Find my leak"
          onPress={() => navigation.navigate('Plan', { counts })}
        />
        {isWelcome && (
          <AppButton
            label="Skip and start logging"
            variant="text"
            onPress={skipEstimate}
          />
        )}
      </Column>
    </FormScreen>
  );
};

const styles = StyleSheet.create({
  actions: { marginTop: 'auto' },
});
