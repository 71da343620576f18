import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { hasProAccess } from '../../../domain/billing/entitlement';
import {
  activateMission,
  applyStepToggle,
  createPlannedMission,
  findActiveMission,
  isActive,
  reactivateMission,
} from '../../../domain/missions/missions';
import { createMissionRepository } from '../../../services/database/createMissionRepository';

export const createMissionStore = ({ database, stores, getNow, createId }) => {
  const repository = createMissionRepository(database);
  const mutex = new Mutex();

  return createStore((set, get) => {
    const loadMissions = async () =>
      set({ missions: await repository.listMissions() });

    const runWrite = write =>
      mutex.runExclusive(async () => {
        await write(get().missions);
        await loadMissions();
      });

    const updateActiveMission = (missionId, transition) =>
      runWrite(async missions => {
        const mission = missions.find(({ id }) => id === missionId);
        if (isActive(mission)) {
          await repository.saveMission(transition(mission));
        }
      });

    const finishMission = (missionId, status) =>
      updateActiveMission(missionId, mission => ({
        ...mission,
        status,
        finishedAt: getNow(),
      }));

    return {
      missions: [],
      loadMissions,

      replacePlan: templates =>
        runWrite(() =>
          repository.replacePlannedMissions(
            templates.map(template =>
              createPlannedMission(template, createId()),
            ),
          ),
        ),

      /** Does nothing when `template` is already running. */
      startMission: template =>
        runWrite(async missions => {
          const running = findActiveMission(missions, template.stage);
          if (running?.templateId === template.id) {
            return;
          }
          const now = getNow();
          const isPro = hasProAccess(
            stores.billing.getState().entitlement,
            now,
          );
          await repository.saveMission(
            activateMission(template, { missions, now, isPro, createId }),
          );
        }),

      toggleStep: (missionId, stepIndex) =>
        updateActiveMission(missionId, mission =>
          applyStepToggle(mission, stepIndex),
        ),

      completeMission: missionId => finishMission(missionId, 'completed'),

      abandonMission: missionId => finishMission(missionId, 'abandoned'),

      reopenMission: missionId =>
        runWrite(missions =>
          repository.saveMission(reactivateMission(missionId, missions)),
        ),
    };
  });
};
