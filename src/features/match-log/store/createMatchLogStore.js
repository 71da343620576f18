import { startOfDay } from 'date-fns/startOfDay';
import { createStore } from 'zustand/vanilla';
import { applyOutcome } from '../../../domain/matches/applyOutcome';
import { isClosed } from '../../../domain/matches/match';
import { revertChange } from '../../../domain/matches/matchChanges';
import {
  assertUniqueNicknames,
  needsUniquenessCheck,
} from '../../../domain/matches/matchDetails';
import {
  applyDetails,
  applyEnd,
  applyEventDay,
  applyUndo,
  createMatch,
} from '../../../domain/matches/matchTransitions';
import { createMatchRepository } from '../../../services/database/createMatchRepository';

/**
 * Actions run one at a time, each on the result of the one before. The state
 * changes only after the write commits, so it always equals the stored log.
 */
export const createMatchLogStore = ({
  database,
  writeLock,
  getNow,
  createId,
  logError,
  settingsStore,
}) => {
  const repository = createMatchRepository(database);

  /** Runs `write` under the lock, and records today as a day of activity. */
  const runWrite = write => {
    const result = writeLock.runExclusive(write);
    settingsStore
      .getState()
      .transformSetting('lastActivityAt', () => startOfDay(getNow()).getTime())
      .catch(logError);
    return result;
  };

  return createStore((set, get) => {
    /** Applies `transition` to every match, and resolves to the `MatchChange` of each that it changed. */
    const updateMatches = transition =>
      runWrite(async () => {
        const context = { now: getNow(), createId };
        const changes = [];
        const matches = get().matches.map(before => {
          const after = transition(before, context);
          if (after !== before) {
            changes.push({ before, after });
          }
          return after;
        });
        if (
          changes.some(({ before, after }) =>
            needsUniquenessCheck(after, before),
          )
        ) {
          assertUniqueNicknames(matches);
        }
        await repository.saveMatches(changes.map(change => change.after));
        set({ matches });
        return changes;
      });

    /** Resolves to the `MatchChange`, or to null when `transition` changes nothing. */
    const updateMatch = async (matchId, transition) => {
      const [change = null] = await updateMatches((match, context) =>
        match.id === matchId ? transition(match, context) : match,
      );
      return change;
    };

    const recordFormerNickname = matchId => {
      const { nickname } = get().matches.find(({ id }) => id === matchId);
      set({ formerNicknames: [...get().formerNicknames, nickname] });
    };

    return {
      matches: [],
      /** In memory only. A Coach draft can still contain a renamed or deleted match's nickname. */
      formerNicknames: [],

      loadMatches: async () => set({ matches: await repository.listMatches() }),

      clearState: () => set({ matches: [], formerNicknames: [] }),

      addMatch: values =>
        runWrite(async () => {
          const match = createMatch(values, { now: getNow(), createId });
          const matches = [...get().matches, match];
          assertUniqueNicknames(matches);
          await repository.saveMatches([match]);
          set({ matches });
          return match;
        }),

      /** With `replacedChange`, `outcome` takes the place of the one that made that change. */
      saveOutcome: (matchId, outcome, replacedChange) =>
        updateMatch(matchId, (match, context) =>
          applyOutcome(revertChange(match, replacedChange), outcome, context),
        ),

      /** `matchIds` is a set. */
      endMatches: matchIds =>
        updateMatches((match, context) =>
          matchIds.has(match.id) ? applyEnd(match, context) : match,
        ),

      undoLatestEvent: matchId => updateMatch(matchId, applyUndo),

      revertChanges(changes) {
        const changesById = new Map(
          changes.map(change => [change.after.id, change]),
        );
        return updateMatches(match =>
          revertChange(match, changesById.get(match.id)),
        );
      },

      editMatch(matchId, details) {
        recordFormerNickname(matchId);
        return updateMatch(matchId, match => applyDetails(match, details));
      },

      reopenMatch: (matchId, details) =>
        updateMatch(matchId, match =>
          isClosed(match) ? applyDetails(applyUndo(match), details) : match,
        ),

      changeEventDay: (matchId, { eventId, daysAgo }) =>
        updateMatch(matchId, (match, { now }) =>
          applyEventDay(match, { eventId, daysAgo, now }),
        ),

      deleteMatch: matchId =>
        runWrite(async () => {
          recordFormerNickname(matchId);
          await repository.deleteMatch(matchId, getNow());
          set({ matches: get().matches.filter(({ id }) => id !== matchId) });
        }),
    };
  });
};
