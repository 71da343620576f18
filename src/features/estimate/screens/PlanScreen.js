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
  const missions = useMissionStore(state => state.missions);
  const startPlan = useEstimateStore(state => state.startPlan);
  const showError = useSnackbarStore(state => state.showError);
  const diagnosis = diagnoseCounts(counts);
  const [templates] = useState(() =>
    selectPlanTemplates(diagnosis.focusStage, missions),
  );

  const reportError = error => {
    showError(error);
    // The plan is saved even when its first mission cannot start.
    if (error.code !== 'write_failed') {
      resetToTab(navigation, 'HQ');
    }
  };

  const planStart = useAsyncAction(async () => {
    await startPlan({ counts, templates });
    resetToTab(navigation, 'HQ');
  }, reportError);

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
