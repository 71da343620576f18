import { createStore } from 'zustand/vanilla';
import { computeSitreps } from '../../../domain/sitreps/sitrep';
import { listDueWeeks } from '../../../domain/sitreps/sitrepSchedule';
import { getWeekKey } from '../../../domain/calendar/weeks';
import { createSitrepRepository } from '../../../services/database/createSitrepRepository';

export const createSitrepStore = ({
  database,
  writeLock,
  getNow,
  matchLogStore,
  missionStore,
  settingsStore,
}) => {
  const repository = createSitrepRepository(database);

  return createStore((set, get) => {
    const loadSitreps = async () =>
      set({ sitreps: await repository.listSitreps() });

    /** A sitrep for a week that has not ended was stored while the clock was wrong. */
    const deletePrematureSitreps = async now => {
      const currentWeekKey = getWeekKey(now);
      if (get().sitreps.some(({ weekKey }) => weekKey >= currentWeekKey)) {
        await repository.deleteSitrepsFrom(currentWeekKey);
        await loadSitreps();
      }
    };

    const insertDueSitreps = async () => {
      const { onboardedAt } = settingsStore.getState().settings;
      if (onboardedAt === null) {
        return;
      }
      const now = getNow();
      await deletePrematureSitreps(now);
      const latestWeekKey = get().sitreps[0]?.weekKey;
      const weeks = listDueWeeks({ onboardedAt, latestWeekKey, now });
      if (weeks.length === 0) {
        return;
      }
      const { matches } = matchLogStore.getState();
      const { missions } = missionStore.getState();
      const sitreps = computeSitreps(weeks, { matches, missions });
      await repository.insertSitreps(sitreps, now);
      await loadSitreps();
    };

    return {
      /** Newest first. */
      sitreps: [],
      creationError: null,
      loadSitreps,
      clearState: () => set({ sitreps: [] }),

      /** Never rejects: a failure is kept in `creationError`, and the next call retries. */
      createDueSitreps: () =>
        writeLock.runExclusive(insertDueSitreps).then(
          () => set({ creationError: null }),
          creationError => set({ creationError }),
        ),

      markSitrepRead: weekKey =>
        writeLock.runExclusive(async () => {
          await repository.markSitrepRead(weekKey);
          await loadSitreps();
        }),
    };
  });
};
