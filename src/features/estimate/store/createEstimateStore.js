import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { getCurrentDiagnosis } from '../../../domain/diagnosis/getCurrentDiagnosis';
import { createEstimateRepository } from '../../../services/database/createEstimateRepository';

export const createEstimateStore = ({ database, stores, getNow, createId }) => {
  const repository = createEstimateRepository(database);
  const mutex = new Mutex();

  return createStore((set, get) => {
    const updateEstimate = changes =>
      mutex.runExclusive(async () => {
        const estimate = { ...get().estimate, ...changes };
        await repository.saveEstimate(estimate);
        set({ estimate });
      });

    return {
      estimate: null,

      loadEstimate: async () =>
        set({ estimate: await repository.findEstimate() }),

      saveEstimate: counts =>
        updateEstimate({
          id: createId(),
          counts,
          createdAt: getNow(),
          status: 'open',
          acknowledgedStatus: 'open',
        }),

      /** Makes the status at `now` final. Until this runs, an undo can reverse it. */
      async storeResolvedStatus(now) {
        const { estimate } = get();
        if (estimate?.status !== 'open') {
          return;
        }
        const { matches } = stores.matchLog.getState();
        const { estimateStatus } = getCurrentDiagnosis({
          matches,
          estimate,
          now,
        });
        if (estimateStatus !== 'open') {
          await updateEstimate({ status: estimateStatus });
        }
      },

      acknowledgeStatus: status =>
        updateEstimate({ acknowledgedStatus: status }),
    };
  });
};
