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

/** Replaces the mission with the same id, or appends it. */
const upsertMission = (missions, mission) =>
  missions.some(({ id }) => id === mission.id)
    ? missions.map(other => (other.id === mission.id ? mission : other))
    : [...missions, mission];

export const createMissionStore = ({
  database,
  writeLock,
  getNow,
  createId,
  billingStore,
}) => {
  const repository = createMissionRepository(database);

  return createStore((set, get) => {
    const saveMission = async mission => {
      await repository.saveMission(mission);
      set({ missions: upsertMission(get().missions, mission) });
    };

    const updateMission = (missionId, transition) =>
      writeLock.runExclusive(async () => {
        const mission = get().missions.find(({ id }) => id === missionId);
        if (mission) {
          await saveMission(transition(mission));
        }
      });

    const updateActiveMission = (missionId, transition) =>
      updateMission(missionId, mission =>
        isActive(mission) ? transition(mission) : mission,
      );

    const finishMission = (missionId, status) =>
      updateActiveMission(missionId, mission => ({
        ...mission,
        status,
        finishedAt: getNow(),
      }));

    return {
      missions: [],

      loadMissions: async () =>
        set({ missions: await repository.listMissions() }),

      clearState: () => set({ missions: [] }),

      replacePlan: templates =>
        writeLock.runExclusive(async () => {
          const planned = templates.map(template =>
            createPlannedMission(template, createId()),
          );
          await repository.replacePlannedMissions(planned);
          const started = get().missions.filter(
            ({ status }) => status !== 'planned',
          );
          set({ missions: [...started, ...planned] });
        }),

      /** Does nothing when `template` is already running. */
      startMission: template =>
        writeLock.runExclusive(async () => {
          const { missions } = get();
          const running = findActiveMission(missions, template.stage);
          if (running?.templateId === template.id) {
            return;
          }
          const now = getNow();
          const isPro = hasProAccess(billingStore.getState().entitlement, now);
          await saveMission(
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
        updateMission(missionId, mission =>
          reactivateMission(mission, get().missions),
        ),
    };
  });
};
