import { buildMatch } from '../../../test/support/builders';
import { NOW, parseLocalTime } from '../../../test/support/time';
import { getWeek, getWeekKey } from '../calendar/weeks';
import {
  claimDueWeek,
  countReachedEvents,
  createSharing,
} from './benchmarkUpload';

/** Opts in at the first local time, and opens the app at each of the others. */
const listUploadedWeekKeys = (...localTimes) => {
  const [optedInAt, ...times] = localTimes.map(parseLocalTime);
  let sharing = createSharing({ installId: 'id', now: optedInAt });
  return times.flatMap(now => {
    const claim = claimDueWeek(sharing, now);
    sharing = claim.sharing;
    return claim.week ? [getWeekKey(claim.week.start)] : [];
  });
};

test('a westward flight from Monday to Sunday gives one upload', () => {
  expect(
    listUploadedWeekKeys(
      '2027-02-03T12:00',
      '2027-02-22T09:00',
      '2027-02-21T20:00',
      '2027-02-22T09:00',
    ),
  ).toEqual(['2027-W07']);
});

test('a clock that was a year ahead neither stops nor repeats an upload', () => {
  expect(
    listUploadedWeekKeys(
      '2027-02-17T12:00',
      '2027-02-22T12:00',
      '2028-02-22T12:00',
      '2027-02-23T12:00',
      '2027-03-01T12:00',
    ),
  ).toEqual(['2027-W07', '2028-W07', '2027-W08']);
});

test('an opt-in under a clock a year ahead counts from the correction', () => {
  expect(
    listUploadedWeekKeys(
      '2028-02-17T12:00',
      '2027-02-17T12:00',
      '2027-02-18T12:00',
      '2027-02-22T12:00',
    ),
  ).toEqual(['2027-W07']);
});

test('a clock that was a year behind sends no week from before the opt-in', () => {
  expect(
    listUploadedWeekKeys(
      '2027-02-17T12:00',
      '2026-02-17T12:00',
      '2027-02-18T12:00',
    ),
  ).toEqual([]);
});

test('a spam match is not in the counts', () => {
  const matches = [
    buildMatch(),
    buildMatch({ stage: 'replied', endedAt: NOW, endReason: 'spam' }),
  ];

  expect(countReachedEvents(matches, getWeek(NOW))).toEqual([1, 0, 0, 0, 0, 0]);
});
