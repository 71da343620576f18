import { Mutex } from 'async-mutex';
import fc from 'fast-check';
import { createId } from '../../../../test/support/builders';
import { createTestDevice } from '../../../../test/support/createTestDevice';
import { NOW } from '../../../../test/support/time';
import {
  ALL_TIME,
  computeFunnel,
  listStageResults,
} from '../../../domain/funnel/funnel';
import { isClosed } from '../../../domain/matches/match';
import { STAGES } from '../../../domain/matches/stages';
import { HOUR_MS } from '../../../domain/calendar/time';
import { openDatabase } from '../../../services/database/openDatabase';
import { createMatchLogStore } from './createMatchLogStore';

const ACTIONS = {
  add: (log, _, { stage, daysAgo }) =>
    log.addMatch({
      nickname: createId(),
      isInbound: daysAgo % 2 === 1,
      stage,
      matchedDaysAgo: daysAgo,
    }),
  advance: (log, match) => log.advanceMatch(match.id),
  end: (log, match) => log.endMatch(match.id),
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
    clockShiftHours: fc.integer({ min: -48, max: 200 }),
  }),
  { maxLength: 30, size: 'max' },
);

const openStore = async (device, getNow) => {
  const database = await openDatabase(device.services.openSqliteDriver);
  const store = createMatchLogStore({
    database,
    writeLock: new Mutex(),
    getNow,
    createId,
  });
  await store.getState().loadMatches();
  return store;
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

test.each(['advanceMatch', 'endMatch'])(
  'undo restores the state before %s',
  actionName =>
    assertAfterAnyActions(async ({ store }) => {
      const log = store.getState();

      for (const { id } of log.matches.filter(match => !isClosed(match))) {
        await log[actionName](id);
        await log.undoLatestEvent(id);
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
