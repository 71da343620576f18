import { StyleSheet } from 'react-native';
import { AppButton } from '../../../components/AppButton';
import { AppText, Caption } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { CheckIcon } from '../../../components/CheckIcon';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { Column, Row, SplitRow } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { Tappable } from '../../../components/Tappable';
import { SPACE } from '../../../constants/theme';
import { getMissionTemplate } from '../../../domain/missions/templates';
import {
  FREE_WEEKLY_QUOTA,
  getDayNumber,
  isOverdue,
} from '../../../domain/missions/missions';
import { useIsPro } from '../../../hooks/useIsPro';
import { useSheet } from '../../../hooks/useSheet';
import {
  useMissionStore,
  useNow,
  useSnackbarStore,
} from '../../../store/storeHooks';
import { STAGE_LABELS } from '../../../text/stageText';

const StepCheckbox = ({ text, isChecked, onPress }) => (
  <Tappable
    role="checkbox"
    aria-checked={isChecked}
    onPress={onPress}
    style={styles.step}
  >
    <Row>
      <CheckIcon isChecked={isChecked} color="success" />
      <AppText color={isChecked ? 'mutedText' : 'text'} isFlexible>
        {text}
      </AppText>
    </Row>
  </Tappable>
);

export const ActiveMissionCard = ({ mission }) => {
  const { toggleStep, completeMission, abandonMission, reopenMission } =
    useMissionStore();
  const showMessage = useSnackbarStore(state => state.showMessage);
  const showError = useSnackbarStore(state => state.showError);
  const now = useNow();
  const isPro = useIsPro();
  const abandonSheet = useSheet();
  const { title, steps, durationDays } = getMissionTemplate(mission.templateId);
  const dayNumber = Math.min(getDayNumber(mission, now), durationDays);

  const completeWithUndo = () =>
    completeMission(mission.id).then(
      () =>
        showMessage({
          title: 'Mission complete',
          body: title,
          onUndo: () => reopenMission(mission.id),
        }),
      showError,
    );

  return (
    <Card style={styles.card}>
      <Column>
        <SplitRow>
          <AppText variant="overline" color="primaryText">
            {STAGE_LABELS[mission.stage]}
          </AppText>
          <Caption>
            {isOverdue(mission, now)
              ? 'Time’s up'
              : `Day ${dayNumber} of ${durationDays}`}
          </Caption>
        </SplitRow>
        <AppText variant="heading">{title}</AppText>
      </Column>
      <Column>
        {steps.map((text, index) => (
          <StepCheckbox
            key={text}
            text={text}
            isChecked={mission.checkedStepIndexes.includes(index)}
            onPress={() => toggleStep(mission.id, index).catch(showError)}
          />
        ))}
      </Column>
      {isOverdue(mission, now) && (
        <Notice
          tone="warning"
          icon="time-outline"
          title="Did you do it?"
          body="Complete it if you did. If not, keep going or abandon it."
        />
      )}
      <Row gap="sm">
        <AppButton
          label="Complete"
          isCompact
          isFlexible
          onPress={completeWithUndo}
        />
        <AppButton
          label="Abandon"
          variant="neutral"
          isCompact
          onPress={abandonSheet.open}
        />
      </Row>
      <ConfirmSheet
        sheet={abandonSheet}
        title="Abandon this mission?"
        body={
          isPro
            ? 'You can run it again whenever you like.'
            : `It isn’t refunded. It still counts as one of your ${FREE_WEEKLY_QUOTA} free missions for the week it began.`
        }
        confirmLabel="Abandon mission"
        cancelLabel="Keep going"
        onConfirm={() => abandonMission(mission.id)}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { paddingVertical: SPACE.lg },
  step: { paddingVertical: SPACE.xs },
});
