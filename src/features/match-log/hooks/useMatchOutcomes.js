import { useMemo, useState } from 'react';
import {
  DECLINED_PROPOSAL,
  isDeclinedBeforeAsking,
} from '../../../domain/matches/endReasons';
import { getLatestEvent } from '../../../domain/matches/match';
import { useSheet } from '../../../hooks/useSheet';
import { useServices } from '../../../services/ServicesContext';
import { useMatchLogStore, useSnackbarStore } from '../../../store/storeHooks';
import { describeOutcome } from '../describeOutcome';
import { useUndoSnackbar } from './useUndoSnackbar';

/**
 * Returns the outcomes that a list of matches can record. Each shows a snackbar with
 * Undo and its follow-up. The screen renders `<MatchOutcomeSheets outcomes={outcomes} />` once.
 */
export const useMatchOutcomes = () => {
  const { getNow } = useServices();
  const saveOutcome = useMatchLogStore(state => state.saveOutcome);
  const showError = useSnackbarStore(state => state.showError);
  const offerUndo = useUndoSnackbar();
  const dateSheet = useSheet();
  const reasonSheet = useSheet();
  const [sheetMatchId, setSheetMatchId] = useState(null);

  return useMemo(() => {
    const openSheet = (sheet, matchId) => {
      setSheetMatchId(matchId);
      sheet.open();
    };

    const findFollowUp = match => {
      const { type, stage, endReason } = getLatestEvent(match);
      if (type === 'ended' && endReason === null) {
        return {
          label: 'Add reason',
          onPress: () => openSheet(reasonSheet, match.id),
        };
      }
      if (isDeclinedBeforeAsking(match)) {
        return {
          label: 'I did ask',
          onPress: () => recordOutcome(match.id, DECLINED_PROPOSAL),
        };
      }
      if (type === 'reached' && stage === 'asked_out') {
        return {
          label: 'Date is set',
          onPress: () => openSheet(dateSheet, match.id),
        };
      }
      return null;
    };

    const reportChange = change => {
      const { label, effect } = describeOutcome(change.after, getNow());
      offerUndo([change], {
        title: `${change.after.nickname}: ${label}`,
        body: effect,
        followUp: findFollowUp(change.after),
      });
    };

    const recordOutcome = (matchId, outcome) =>
      saveOutcome(matchId, outcome).then(
        change => change && reportChange(change),
        showError,
      );

    return {
      recordOutcome,
      advanceMatch: matchId => recordOutcome(matchId, { type: 'reached' }),
      advanceMatchTo: (matchId, stage) =>
        recordOutcome(matchId, { type: 'reached', stage }),
      extendMatch: matchId => recordOutcome(matchId, { type: 'extended' }),
      endMatch: matchId => recordOutcome(matchId, { type: 'ended' }),
      openDateSheet: matchId => openSheet(dateSheet, matchId),
      sheets: { dateSheet, reasonSheet, matchId: sheetMatchId },
    };
  }, [
    saveOutcome,
    offerUndo,
    showError,
    getNow,
    dateSheet,
    reasonSheet,
    sheetMatchId,
  ]);
};
