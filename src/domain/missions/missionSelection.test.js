import {
  buildMatch,
  buildMatches,
  buildMission,
} from '../../../test/support/builders';
import { NOW, shiftNow } from '../../../test/support/time';
import { buildSelectionContext } from './buildSelectionContext';
import { selectNextTemplate } from './missionSelection';
import { listMissionTemplates } from './templates';
import { createPlannedMission } from './missions';

const PLAN = [
  createPlannedMission(listMissionTemplates('replied')[2], 'planned-id'),
];

const selectTemplateId = (stage, { missions = [], matches = [] }) =>
  selectNextTemplate(
    stage,
    missions,
    buildSelectionContext(matches, { stage, now: NOW }),
  ).id;

/** One completed mission per template, started `dayOffsets[templateIndex]` days from now. */
const buildRuns = (stage, dayOffsets) =>
  dayOffsets.map((dayOffset, templateIndex) =>
    buildMission({
      stage,
      templateIndex,
      startedAt: shiftNow(dayOffset),
      status: 'completed',
    }),
  );

const buildEndedAsks = (matchCount, endReason, at = NOW) =>
  buildMatches(matchCount, {
    stage: 'asked_out',
    reachedAt: at,
    endedAt: at,
    endReason,
  });

const PENDING_ASK = buildMatch({ stage: 'asked_out' });

test('selects the plan’s next template for its stage', () => {
  expect(selectTemplateId('replied', { missions: PLAN })).toBe(
    'replied_easy_to_answer',
  );
});

test('ignores a plan for another stage', () => {
  expect(selectTemplateId('opened', { missions: PLAN })).toBe(
    'opened_daily_slot',
  );
});

test.each([
  ['no_response', 'met_up_settle_details'],
  ['declined', 'met_up_comfortable_plan'],
  ['cancelled', 'met_up_confirm'],
])('the commonest end reason %s selects %s', (endReason, expectedId) => {
  const matches = [
    PENDING_ASK,
    ...buildEndedAsks(1, 'declined'),
    ...buildEndedAsks(2, endReason),
  ];

  expect(selectTemplateId('met_up', { matches })).toBe(expectedId);
});

test('uses the end reasons of 90 days when 28 days have none', () => {
  const matches = [
    PENDING_ASK,
    ...buildEndedAsks(1, 'cancelled', shiftNow(-60)),
  ];

  expect(selectTemplateId('met_up', { matches })).toBe('met_up_confirm');
});

test('prefers a template that uses a live chat', () => {
  const matches = [buildMatch({ stage: 'sustained' })];

  expect(selectTemplateId('asked_out', { matches })).toBe(
    'asked_out_this_week',
  );
});

test('a date scheduled weeks ago for a coming day is a live chat', () => {
  const at = shiftNow(-20);
  const matches = [
    buildMatch({
      stage: 'asked_out',
      reachedAt: at,
      extensions: [{ at, scheduledFor: shiftNow(2) }],
    }),
    ...buildEndedAsks(1, 'cancelled'),
  ];

  expect(selectTemplateId('met_up', { matches })).toBe('met_up_confirm');
});

test('an unopened match is a live chat for replied', () => {
  expect(selectTemplateId('replied', { matches: [buildMatch()] })).toBe(
    'replied_profile_detail',
  );
});

test('without a live chat, skips a template that needs one despite its end reason', () => {
  const log = {
    matches: buildEndedAsks(2, 'cancelled'),
    missions: buildRuns('met_up', [-1]),
  };

  expect(selectTemplateId('met_up', log)).toBe('met_up_scout_places');
});

test('skips the photo templates after a recent date', () => {
  const matches = [buildMatch({ stage: 'met_up' })];

  expect(selectTemplateId('matched', { matches })).toBe('matched_specific_bio');
});

test('repeats no template while one has not run, whatever fits the log', () => {
  const missions = buildRuns('met_up', [-5, -4, -3, -2, -1]);

  expect(selectTemplateId('met_up', { missions })).toBe('met_up_soon');
});

test('once all have run, does not repeat a recent one that fits the end reason', () => {
  const log = {
    matches: [PENDING_ASK, ...buildEndedAsks(2, 'cancelled')],
    missions: buildRuns('met_up', [-2, -9, -8, -3, -1, -7]),
  };

  expect(selectTemplateId('met_up', log)).toBe('met_up_soon');
});
