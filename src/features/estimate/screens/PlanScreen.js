import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppButton } from '../../../components/AppButton';
import { AppText, Heading } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Screen } from '../../../components/Screen';
import { StackHeader } from '../../../components/StackHeader';
import { RADIUS, SIZE, TONES } from '../../../constants/theme';
import { diagnoseCounts } from '../../../domain/diagnosis/diagnoseCounts';
import { selectPlanTemplates } from '../../../domain/missions/missionSelection';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useColors } from '../../../hooks/useColors';
import { resetToTab } from '../resetToTab';
import {
  useEstimateStore,
  useMissionStore,
  useSettingsStore,
  useSnackbarStore,
} from '../../../store/storeHooks';
import { DiagnosisCard } from '../../funnel/components/DiagnosisCard';
import { describeTemplate } from '../../../text/describeTemplate';

const MissionNumber = ({ number }) => {
  const colors = useColors();
  const { fill, content } = TONES[number === 1 ? 'primary' : 'neutral'];
  return (
    <View style={[styles.number, { backgroundColor: colors[fill] }]}>
      <AppText variant="heading" color={content} allowFontScaling={false}>
        {number}
      </AppText>
    </View>
  );
};

export const PlanScreen = ({ navigation, route }) => {
  const { counts } = route.params;
  const { missions, replacePlan, startMission } = useMissionStore();
  const saveEstimate = useEstimateStore(state => state.saveEstimate);
  const completeOnboarding = useSettingsStore(
    state => state.completeOnboarding,
  );
  const showError = useSnackbarStore(state => state.showError);
  const diagnosis = diagnoseCounts(counts);
  const [templates] = useState(() =>
    selectPlanTemplates(diagnosis.focusStage, missions),
  );

  const planStart = useAsyncAction(async () => {
    // The estimate changes the diagnosis, so it is saved only once its plan is.
    await replacePlan(templates);
    await saveEstimate(counts);
    await completeOnboarding();
    // The plan stands even when the quota or a running mission blocks its start.
    await startMission(templates[0]).catch(showError);
    resetToTab(navigation, 'HQ');
  }, showError);

  return (
    <Screen
      hasGradient
      header={<StackHeader title="Your plan" />}
      footer={
        <AppButton label="Start mission 1" onPress={planStart.runAction} />
      }
    >
      <DiagnosisCard diagnosis={diagnosis} />
      <Heading>
        {diagnosis.leakStage
          ? 'Three missions to fix it'
          : 'Three missions to start with'}
      </Heading>
      <Card>
        {templates.map((template, index) => (
          <ListRow
            key={template.id}
            leading={<MissionNumber number={index + 1} />}
            title={template.title}
            caption={describeTemplate(template)}
          />
        ))}
      </Card>
    </Screen>
  );
};

const styles = StyleSheet.create({
  number: {
    width: SIZE.touchTarget,
    height: SIZE.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.tile,
  },
});
