import { useMemo } from 'react';
import { getLatestEvent } from '../../../domain/matches/match';
import { useMatchLogStore, useSnackbarStore } from '../../../store/storeHooks';
import { formatMatchCount } from '../../../text/formatNumbers';
import { STAGE_LABELS, getStageDefinition } from '../../../text/stageText';

const describeOutcome = matches => {
  if (matches.length > 1) {
    return { title: `${formatMatchCount(matches.length)} ended` };
  }
  const [match] = matches;
  const { type, stage } = getLatestEvent(match);
  return type === 'ended'
    ? { title: `${match.nickname}: ended at ${STAGE_LABELS[stage]}` }
    : {
        title: `${match.nickname}: ${STAGE_LABELS[stage]}`,
        body: getStageDefinition(stage, match),
      };
};

/** Returns the Log's one-touch outcomes. Each shows a snackbar that can undo it. */
export const useUndoableOutcomes = () => {
  const advanceMatch = useMatchLogStore(state => state.advanceMatch);
  const endMatch = useMatchLogStore(state => state.endMatch);
  const endMatches = useMatchLogStore(state => state.endMatches);
  const undoEvents = useMatchLogStore(state => state.undoEvents);
  const showMessage = useSnackbarStore(state => state.showMessage);
  const showError = useSnackbarStore(state => state.showError);

  return useMemo(() => {
    const offerUndo = changedMatches => {
      if (changedMatches.length === 0) {
        return;
      }
      const eventIds = new Set(
        changedMatches.map(match => getLatestEvent(match).id),
      );
      showMessage({
        ...describeOutcome(changedMatches),
        onUndo: () => undoEvents(eventIds),
      });
    };
    return {
      advanceMatch: matchId => advanceMatch(matchId).then(offerUndo, showError),
      endMatch: matchId => endMatch(matchId).then(offerUndo, showError),
      endMatches: matchIds => endMatches(matchIds).then(offerUndo, showError),
    };
  }, [advanceMatch, endMatch, endMatches, undoEvents, showMessage, showError]);
};
