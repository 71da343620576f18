import { memo } from 'react';
import { Card } from '../../../components/Card';
import { ChoiceGroup } from '../../../components/ChoiceGroup';
import { DoubleTapGuard } from '../../../components/DoubleTapGuard';
import { listOutcomes } from '../../../domain/matches/listOutcomes';
import {
  getScheduledFor,
  getStageReached,
} from '../../../domain/matches/match';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useSnackbarStore } from '../../../store/storeHooks';
import { getEndReasonLabel } from '../../../text/endReasonText';
import { STAGE_LABELS } from '../../../text/stageText';
import { BatchCardHeader } from './BatchCardHeader';
import { BatchFollowUp } from './BatchFollowUp';

const getOutcomeLabel = ({ type, stage, endReason }, match) => {
  switch (type) {
    case 'reached':
      return STAGE_LABELS[stage];
    case 'scheduled':
      return getScheduledFor(match) === null ? 'Date is set' : 'Date moved';
    case 'extended':
      return 'Still talking';
    case 'ended':
      return endReason
        ? getEndReasonLabel(endReason, getStageReached(match))
        : 'Ended';
  }
};

/** A saved outcome can have gained a day, a date or a stage since it was chosen. */
const findOutcomeIndex = (outcomes, saved) =>
  outcomes.findIndex(({ type, stage, endReason }) =>
    saved.stage && saved.type !== 'ended'
      ? stage === saved.stage
      : type === saved.type && endReason === saved.endReason,
  );

/** The choices are those of the match before its update, so they stay in place. */
export const BatchUpdateCard = memo(
  ({ match, update, onReplace, onRequestDate }) => {
    const showError = useSnackbarStore(state => state.showError);
    const original = update?.change.before ?? match;
    const outcomes = listOutcomes(original);
    const options = outcomes.map((outcome, index) => ({
      value: index,
      label: getOutcomeLabel(outcome, original),
      isMuted: outcome.type === 'ended',
    }));

    const { runAction: saveOutcome } = useAsyncAction(
      outcome => onReplace({ match, update }, outcome),
      showError,
    );

    const selectOutcome = outcome =>
      outcome.type === 'scheduled'
        ? onRequestDate(saveOutcome)
        : saveOutcome({ ...outcome, daysAgo: update?.outcome.daysAgo });

    /** Keeps the stage and the day that the update already has. */
    const addDate = () =>
      onRequestDate(outcome => saveOutcome({ ...update.outcome, ...outcome }));

    return (
      <Card isHighlighted={Boolean(update)}>
        <BatchCardHeader
          match={original}
          onUndo={update && (() => saveOutcome(null))}
        />
        <DoubleTapGuard>
          <ChoiceGroup
            label={`Where ${match.nickname} stands`}
            isJustified
            options={options}
            value={update && findOutcomeIndex(outcomes, update.outcome)}
            onChange={index => selectOutcome(outcomes[index])}
          />
        </DoubleTapGuard>
        {update && (
          <BatchFollowUp
            update={update}
            onOutcome={saveOutcome}
            onAddDate={addDate}
          />
        )}
      </Card>
    );
  },
);
