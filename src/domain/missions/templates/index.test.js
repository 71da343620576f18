import { STAGES, USER_INITIATED_STAGES } from '../../matches/stages';
import { listMissionTemplates } from '.';

const TEMPLATES = STAGES.flatMap(listMissionTemplates);

test.each(STAGES)('%s has at least six templates', stage => {
  expect(listMissionTemplates(stage).length).toBeGreaterThanOrEqual(6);
});

test.each(STAGES)(
  '%s has at least two templates that need no live chat',
  stage => {
    const templates = listMissionTemplates(stage).filter(
      template => !template.needsLiveChat,
    );

    expect(templates.length).toBeGreaterThanOrEqual(2);
  },
);

test('every template lasts 2 to 7 days', () => {
  expect(
    TEMPLATES.filter(
      ({ durationDays }) => durationDays < 2 || durationDays > 7,
    ),
  ).toEqual([]);
});

test('every template has three or four steps', () => {
  expect(
    TEMPLATES.filter(({ steps }) => ![3, 4].includes(steps.length)),
  ).toEqual([]);
});

test('template ids are unique', () => {
  expect(new Set(TEMPLATES.map(template => template.id)).size).toBe(
    TEMPLATES.length,
  );
});

test('no step quotes a line to send', () => {
  expect(
    TEMPLATES.flatMap(template => template.steps).filter(step =>
      /["“]/.test(step),
    ),
  ).toEqual([]);
});

test('no goal counts a step that needs an answer from the match', () => {
  expect(
    TEMPLATES.filter(
      ({ goal }) => goal && !USER_INITIATED_STAGES.includes(goal.stage),
    ),
  ).toEqual([]);
});

test.each(USER_INITIATED_STAGES)(
  'every %s template has a goal at that stage',
  stage => {
    expect(
      listMissionTemplates(stage).filter(({ goal }) => goal?.stage !== stage),
    ).toEqual([]);
  },
);
