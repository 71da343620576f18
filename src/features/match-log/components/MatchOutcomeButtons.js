import { AppButton } from '../../../components/AppButton';
import { Caption } from '../../../components/AppText';
import { Row } from '../../../components/Layout';
import {
  canUndo,
  getStageReached,
  isClosed,
} from '../../../domain/matches/match';
import { getNextStage } from '../../../domain/matches/stages';
import { useSheet } from '../../../hooks/useSheet';
import { useMatchLogStore, useSnackbarStore } from '../../../store/storeHooks';
import { STAGE_LABELS, getStageDefinition } from '../../../text/stageText';
import { EditMatchSheet } from './EditMatchSheet';

export const MatchOutcomeButtons = ({ match }) => {
  const { saveOutcome, undoLatestEvent, reopenMatch } = useMatchLogStore();
  const showError = useSnackbarStore(state => state.showError);
  const reopenSheet = useSheet();
  const nextStage = isClosed(match)
    ? null
    : getNextStage(getStageReached(match));

  const reportUndoError = error =>
    error.code === 'nickname_taken' ? reopenSheet.open() : showError(error);

  return (
    <>
      {nextStage && (
        <Caption isCentered>
          {STAGE_LABELS[nextStage]}: {getStageDefinition(nextStage, match)}
        </Caption>
      )}
      <AppButton
        label={nextStage ? `Advance to ${STAGE_LABELS[nextStage]}` : 'Advance'}
        isDisabled={!nextStage}
        hasCooldown
        onPress={() =>
          saveOutcome(match.id, { type: 'reached' }).catch(showError)
        }
      />
      <Row gap="sm">
        <AppButton
          label="Undo"
          icon="arrow-undo-outline"
          variant="neutral"
          isFlexible
          isDisabled={!canUndo(match)}
          hasCooldown
          onPress={() => undoLatestEvent(match.id).catch(reportUndoError)}
        />
        <AppButton
          label="Ended here"
          variant="neutral"
          isFlexible
          isDisabled={!nextStage}
          onPress={() =>
            saveOutcome(match.id, { type: 'ended' }).catch(showError)
          }
        />
      </Row>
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
