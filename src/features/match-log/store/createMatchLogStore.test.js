import fc from 'fast-check';
import { createId } from '../../../../test/support/builders';
import { createTestDevice } from '../../../../test/support/createTestDevice';
import { NOW } from '../../../../test/support/time';
import { loadApp } from '../../../bootstrap/loadApp';
import {
  ALL_TIME,
  computeFunnel,
  listStageResults,
} from '../../../domain/funnel/funnel';
import { listEndReasons } from '../../../domain/matches/endReasons';
import { isClosed } from '../../../domain/matches/match';
import { STAGES } from '../../../domain/matches/stages';
import { HOUR_MS } from '../../../domain/calendar/time';

const ACTIONS = {
  add: (log, _, { stage, daysAgo }) =>
    log.addMatch({
      nickname: createId(),
      isInbound: daysAgo % 2 === 1,
      stage,
      matchedDaysAgo: daysAgo,
    }),
  advance: (log, match) => log.saveOutcome(match.id, { type: 'reached' }),
  advanceTo: (log, match, { stage, daysAgo }) =>
    log.saveOutcome(match.id, { type: 'reached', stage, daysAgo }),
  extend: (log, match) => log.saveOutcome(match.id, { type: 'extended' }),
  scheduleDate: (log, match, { daysAgo, daysAhead }) =>
    log.saveOutcome(match.id, {
      type: 'scheduled',
      stage: 'asked_out',
      daysAgo,
      daysAhead,
    }),
  end: (log, match, { index, daysAgo }) =>
    log.saveOutcome(match.id, {
      type: 'ended',
      endReason: listEndReasons(match)[index % 6] ?? null,
      daysAgo,
    }),
  undo: (log, match) => log.undoLatestEvent(match.id),
  delete: (log, match) => log.deleteMatch(match.id),
  changeDay: (log, { id, events }, { index, daysAgo }) =>
    log.changeEventDay(id, {
      eventId: events[index % events.length].id,
      daysAgo,
    }),
};

const actionsArbitrary = fc.array(
  fc.record({
    type: fc.constantFrom('add', 'advance', ...Object.keys(ACTIONS)),
    index: fc.nat(20),
    stage: fc.constantFrom(...STAGES),
    daysAgo: fc.nat(40),
    daysAhead: fc.nat(60),
    clockShiftHours: fc.integer({ min: -48, max: 200 }),
  }),
  { maxLength: 30, size: 'max' },
);

const openStore = async (device, getNow) => {
  const { stores } = await loadApp({ ...device.services, getNow });
  return stores.matchLogStore;
};

const applyActions = async actions => {
  let now = NOW;
  const device = await createTestDevice();
  const store = await openStore(device, () => now);
  for (const action of actions) {
    now += action.clockShiftHours * HOUR_MS;
    const log = store.getState();
    const match = log.matches[action.index % log.matches.length];
    await ACTIONS[match ? action.type : 'add'](log, match, action);
  }
  return { device, store, now };
};

const assertAfterAnyActions = assertProperty =>
  fc.assert(
    fc.asyncProperty(actionsArbitrary, async actions =>
      assertProperty(await applyActions(actions)),
    ),
    { seed: 1, numRuns: 50 },
  );

test.each(['reached', 'ended'])(
  'undo restores the state before an outcome of type %s',
  type =>
    assertAfterAnyActions(async ({ store }) => {
      const log = store.getState();

      for (const { id } of log.matches.filter(match => !isClosed(match))) {
        await log.saveOutcome(id, { type });
        await log.undoLatestEvent(id);
      }

      expect(store.getState().matches).toEqual(log.matches);
    }),
);

test.each(['advanceTo', 'extend', 'scheduleDate', 'end', 'changeDay'])(
  'revertChanges restores the state before %s',
  actionName =>
    assertAfterAnyActions(async ({ store }) => {
      const log = store.getState();
      const options = {
        stage: 'asked_out',
        index: 1,
        daysAgo: 9,
        daysAhead: 3,
      };

      for (const match of log.matches) {
        const change = await ACTIONS[actionName](log, match, options);
        await log.revertChanges(change ? [change] : []);
      }

      expect(store.getState().matches).toEqual(log.matches);
    }),
);

test.each([28, 90, ALL_TIME])(
  'observed never exceeds eligible with windowDays %s',
  windowDays =>
    assertAfterAnyActions(({ store, now }) => {
      const results = listStageResults(
        computeFunnel(store.getState().matches, { now, windowDays }),
      );

      expect(
        results.filter(({ observed, eligible }) => observed > eligible),
      ).toEqual([]);
    }),
);

test('events stay in time order', () =>
  assertAfterAnyActions(({ store }) => {
    const times = store
      .getState()
      .matches.map(match => match.events.map(event => event.at));

    expect(times).toEqual(
      times.map(matchTimes => [...matchTimes].sort((a, b) => a - b)),
    );
  }));

test('reopening the database gives the same log', () =>
  assertAfterAnyActions(async ({ device, store, now }) => {
    const reopened = await openStore(device, () => now);

    expect(reopened.getState().matches).toEqual(store.getState().matches);
  }));
