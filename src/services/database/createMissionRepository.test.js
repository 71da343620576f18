import { buildMission } from '../../../test/support/builders';
import { createTestDevice } from '../../../test/support/createTestDevice';
import { createMissionRepository } from './createMissionRepository';
import { openDatabase } from './openDatabase';

let repository;

beforeEach(async () => {
  const { services } = await createTestDevice();
  repository = createMissionRepository(
    await openDatabase(services.openSqliteDriver),
  );
});

test('reads back the mission that was saved', async () => {
  const mission = {
    ...buildMission({ stage: 'opened' }),
    checkedStepIndexes: [2, 0],
  };

  await repository.saveMission(mission);

  expect(await repository.listMissions()).toEqual([mission]);
});

test('the database refuses a second active mission for one stage', async () => {
  await repository.saveMission(buildMission({ stage: 'opened' }));

  const saving = repository.saveMission(
    buildMission({ stage: 'opened', templateIndex: 1 }),
  );

  await expect(saving).rejects.toHaveProperty(
    'cause.message',
    'UNIQUE constraint failed: missions.stage',
  );
});
