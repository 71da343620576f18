import {
  buildMission,
  buildSpentQuota,
  createId,
} from '../../../test/support/builders';
import { NOW } from '../../../test/support/time';
import { listMissionTemplates } from './templates';
import { activateMission, createPlannedMission } from './missions';

const [, TEMPLATE] = listMissionTemplates('asked_out');

const activateTemplate = missions =>
  activateMission(TEMPLATE, { missions, now: NOW, isPro: false, createId });

test('refuses a second active mission for one stage', () => {
  expect(() =>
    activateTemplate([buildMission({ stage: 'asked_out' })]),
  ).toThrow('stage_has_mission');
});

test('checks the quota before the stage', () => {
  const missions = [...buildSpentQuota(), buildMission({ stage: 'asked_out' })];

  expect(() => activateTemplate(missions)).toThrow('quota_exceeded');
});

test('activates the planned mission of the same template', () => {
  const planned = createPlannedMission(TEMPLATE, 'planned-id');

  expect(activateTemplate([planned])).toMatchObject({
    id: 'planned-id',
    status: 'active',
    weekKey: '2027-W07',
  });
});
