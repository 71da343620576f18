import { createStore } from 'zustand/vanilla';
import { createSitrepRepository } from '../../../services/database/createSitrepRepository';

/** Holds only the read marks. A sitrep is computed from the log when it is shown. */
export const createSitrepStore = ({ database, writeLock }) => {
  const repository = createSitrepRepository(database);

  return createStore((set, get) => ({
    readWeekKeys: new Set(),

    loadReadMarks: async () =>
      set({ readWeekKeys: new Set(await repository.listReadWeekKeys()) }),

    clearState: () => set({ readWeekKeys: new Set() }),

    markSitrepRead: weekKey =>
      writeLock.runExclusive(async () => {
        await repository.saveReadMark(weekKey);
        set({ readWeekKeys: new Set([...get().readWeekKeys, weekKey]) });
      }),
  }));
};
