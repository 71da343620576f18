import { buildMission } from '../../../test/support/builders';
import { shiftNow } from '../../../test/support/time';
import { selectNextTemplate } from './missionSelection';
import { listMissionTemplates } from './templates';
import { createPlannedMission } from './missions';

const TEMPLATES = listMissionTemplates('replied');
const PLAN = [createPlannedMission(TEMPLATES[2], 'planned-id')];

test('selects the plan’s next template while its stage is the focus', () => {
  expect(selectNextTemplate('replied', PLAN)).toBe(TEMPLATES[2]);
});

test('ignores a plan for another stage', () => {
  expect(selectNextTemplate('opened', PLAN)).toBe(
    listMissionTemplates('opened')[0],
  );
});

test('selects a template that never ran before any that did', () => {
  expect(
    selectNextTemplate('replied', [
      buildMission({ stage: 'replied', status: 'completed' }),
    ]),
  ).toBe(TEMPLATES[1]);
});

test('selects the template run least recently once all have run', () => {
  const missions = [-3, -2, -1, -9, -5, -4].map((dayCount, templateIndex) =>
    buildMission({
      stage: 'replied',
      templateIndex,
      startedAt: shiftNow(dayCount),
      status: 'completed',
    }),
  );

  expect(selectNextTemplate('replied', missions)).toBe(TEMPLATES[3]);
});
