import { AppButton } from '../../../components/AppButton';
import { canUndo } from '../../../domain/matches/match';
import { canRevert } from '../../../domain/matches/matchChanges';
import { useSheet } from '../../../hooks/useSheet';
import { useMatchLogStore, useSnackbarStore } from '../../../store/storeHooks';
import { EditMatchSheet } from './EditMatchSheet';

/** Reverts `dayChange` while that is the match's last change, and otherwise removes the latest event. */
export const UndoButton = ({ match, dayChange }) => {
  const { undoLatestEvent, revertChanges, reopenMatch } = useMatchLogStore();
  const { showError, dismissActions } = useSnackbarStore();
  const reopenSheet = useSheet();
  const isDayChangeLast = canRevert(match, dayChange);

  const reportError = error =>
    error.code === 'nickname_taken' ? reopenSheet.open() : showError(error);

  const undoLastChange = () => {
    dismissActions();
    return isDayChangeLast
      ? revertChanges([dayChange])
      : undoLatestEvent(match.id);
  };

  return (
    <>
      <AppButton
        label="Undo"
        icon="arrow-undo-outline"
        variant="neutral"
        isFlexible
        hasCooldown
        isDisabled={!isDayChangeLast && !canUndo(match)}
        onPress={() => undoLastChange().catch(reportError)}
      />
      <EditMatchSheet
        sheet={reopenSheet}
        match={match}
        title="Pick a new nickname"
        explanation={`Another match is now called ${match.nickname}. Rename this one to reopen it.`}
        submitLabel="Rename and reopen"
        onSave={reopenMatch}
      />
    </>
  );
};
