import { createStore } from 'zustand/vanilla';
import { getLatestEvent, isEnded } from '../../../domain/matches/match';
import {
  assertUniqueNicknames,
  needsUniquenessCheck,
} from '../../../domain/matches/matchDetails';
import {
  applyAdvance,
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
}) => {
  const repository = createMatchRepository(database);

  return createStore((set, get) => {
    /** Applies `transition` to every match, and resolves to those that it changed. */
    const updateMatches = transition =>
      writeLock.runExclusive(async () => {
        const context = { now: getNow(), createId };
        const previous = get().matches;
        const matches = previous.map(match => transition(match, context));
        const changed = matches.filter(
          (match, index) => match !== previous[index],
        );
        if (
          matches.some((match, index) =>
            needsUniquenessCheck(match, previous[index]),
          )
        ) {
          assertUniqueNicknames(matches);
        }
        await repository.saveMatches(changed);
        set({ matches });
        return changed;
      });

    const updateMatch = (matchId, transition) =>
      updateMatches((match, context) =>
        match.id === matchId ? transition(match, context) : match,
      );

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
        writeLock.runExclusive(async () => {
          const match = createMatch(values, { now: getNow(), createId });
          const matches = [...get().matches, match];
          assertUniqueNicknames(matches);
          await repository.saveMatches([match]);
          set({ matches });
          return match;
        }),

      advanceMatch: matchId => updateMatch(matchId, applyAdvance),

      endMatch: matchId => updateMatch(matchId, applyEnd),

      /** `matchIds` is a set. */
      endMatches: matchIds =>
        updateMatches((match, context) =>
          matchIds.has(match.id) ? applyEnd(match, context) : match,
        ),

      undoLatestEvent: matchId => updateMatch(matchId, applyUndo),

      /** Undoes each event in the `eventIds` set that is still its match's latest. */
      undoEvents: eventIds =>
        updateMatches(match =>
          eventIds.has(getLatestEvent(match).id) ? applyUndo(match) : match,
        ),

      editMatch(matchId, details) {
        recordFormerNickname(matchId);
        return updateMatch(matchId, match => applyDetails(match, details));
      },

      reopenMatch: (matchId, details) =>
        updateMatch(matchId, match =>
          isEnded(match) ? applyDetails(applyUndo(match), details) : match,
        ),

      changeEventDay: (matchId, { eventId, daysAgo }) =>
        updateMatch(matchId, (match, { now }) =>
          applyEventDay(match, { eventId, daysAgo, now }),
        ),

      deleteMatch: matchId =>
        writeLock.runExclusive(async () => {
          recordFormerNickname(matchId);
          await repository.deleteMatch(matchId, getNow());
          set({ matches: get().matches.filter(({ id }) => id !== matchId) });
        }),
    };
  });
};
