import { DAY_MS } from '../../src/domain/calendar/time';

export const parseLocalTime = text => new Date(text).getTime();

/** A Wednesday, in 2027-W07. */
export const NOW = parseLocalTime('2027-02-17T12:00');

/** Returns `NOW` plus `dayCount` × 24 hours. */
export const shiftNow = dayCount => NOW + dayCount * DAY_MS;
