import { createStore } from 'zustand/vanilla';
import { getCurrentDiagnosis } from '../../../domain/diagnosis/getCurrentDiagnosis';
import { isFinalStatus } from '../../../domain/estimate/estimate';
import { createEstimateRepository } from '../../../services/database/createEstimateRepository';

const EMPTY_STATE = {
  estimate: null,
  /** The status that Mission HQ last showed in this process. */
  displayedStatus: null,
};

export const createEstimateStore = ({
  database,
  writeLock,
  getNow,
  createId,
  matchLogStore,
  missionStore,
  settingsStore,
}) => {
  const repository = createEstimateRepository(database);

  return createStore((set, get) => {
    const saveEstimate = async estimate => {
      await repository.saveEstimate(estimate);
      set({ estimate });
    };

    const replaceEstimate = counts =>
      writeLock.runExclusive(async () => {
        await saveEstimate({
          id: createId(),
          counts,
          createdAt: getNow(),
          status: 'open',
          acknowledgedStatus: 'open',
        });
        set({ displayedStatus: null });
      });

    return {
      ...EMPTY_STATE,

      loadEstimate: async () =>
        set({ estimate: await repository.findEstimate() }),

      clearState: () => set(EMPTY_STATE),

      /** Saves the plan and its estimate, and completes onboarding. */
      async savePlan({ counts, templates }) {
        // The estimate changes the diagnosis, so it is saved only once its plan is.
        await missionStore.getState().replacePlan(templates);
        await replaceEstimate(counts);
        await settingsStore.getState().completeOnboarding();
      },

      recordDisplayedStatus: displayedStatus => set({ displayedStatus }),

      /** Makes a confirmation or replacement final, if Mission HQ showed it and it still holds. */
      storeDisplayedStatus: () =>
        writeLock.runExclusive(async () => {
          const { estimate, displayedStatus } = get();
          if (estimate?.status !== 'open' || !isFinalStatus(displayedStatus)) {
            return;
          }
          const { matches } = matchLogStore.getState();
          const { estimateStatus } = getCurrentDiagnosis({
            matches,
            estimate,
            now: getNow(),
          });
          if (estimateStatus === displayedStatus) {
            await saveEstimate({ ...estimate, status: estimateStatus });
          }
        }),

      acknowledgeStatus: acknowledgedStatus =>
        writeLock.runExclusive(async () => {
          if (get().estimate) {
            await saveEstimate({ ...get().estimate, acknowledgedStatus });
          }
        }),
    };
  });
};
