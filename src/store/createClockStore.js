import { createStore } from 'zustand/vanilla';

/** The time that screens render with. Writes take the exact time from `getNow`. */
export const createClockStore = ({ getNow }) =>
  createStore(set => ({
    now: getNow(),
    foregroundedAt: getNow(),
    refreshNow: () => set({ now: getNow() }),
    recordForeground: () => set({ now: getNow(), foregroundedAt: getNow() }),
  }));
