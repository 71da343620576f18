import { StyleSheet } from 'react-native';
import { AppButton } from '../../../components/AppButton';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { Column, WrappingRow } from '../../../components/Layout';
import { FREE_WEEKLY_QUOTA } from '../../../domain/missions/missions';
import { getMissionTemplate } from '../../../domain/missions/templates';
import { useIsPro } from '../../../hooks/useIsPro';
import { useSheet } from '../../../hooks/useSheet';
import { useMissionStore, useSnackbarStore } from '../../../store/storeHooks';

export const MissionActions = ({ mission }) => {
  const { completeMission, abandonMission, reopenMission } = useMissionStore();
  const showMessage = useSnackbarStore(state => state.showMessage);
  const showError = useSnackbarStore(state => state.showError);
  const isPro = useIsPro();
  const abandonSheet = useSheet();

  const completeWithUndo = () =>
    completeMission(mission.id).then(
      () =>
        showMessage({
          title: 'Mission complete',
          body: getMissionTemplate(mission.templateId).title,
          onUndo: () => reopenMission(mission.id),
        }),
      showError,
    );

  return (
    <>
      <WrappingRow>
        <Column style={styles.complete}>
          <AppButton label="Complete" isCompact onPress={completeWithUndo} />
        </Column>
        <Column style={styles.abandon}>
          <AppButton
            label="Abandon"
            variant="neutral"
            isCompact
            onPress={abandonSheet.open}
          />
        </Column>
      </WrappingRow>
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
    </>
  );
};

const styles = StyleSheet.create({
  complete: { flexGrow: 10 },
  abandon: { flexGrow: 1 },
});
