import { getScheduledFor } from '../matches/match';
import {
  getMatchStatus,
  hasPastDate,
  isUserTurn,
} from '../matches/matchStatus';
import { sortByLatestUpdate, sortByScheduledDate } from './matchQueries';

const getSectionName = (match, now) => {
  const status = getMatchStatus(match, now);
  if (status !== 'pending') {
    return status;
  }
  if (getScheduledFor(match) !== null) {
    return hasPastDate(match, now) ? 'pastDate' : 'upcomingDate';
  }
  return isUserTurn(match) ? 'userTurn' : 'matchTurn';
};

/**
 * Returns `{ name, matches }` for each section, in display order. Upcoming
 * dates are sorted by their day, and the other sections by latest update.
 */
export const groupIntoSections = (matches, now) => {
  const sections = {
    pastDate: [],
    upcomingDate: [],
    userTurn: [],
    matchTurn: [],
    stale: [],
    closed: [],
  };
  for (const match of sortByLatestUpdate(matches)) {
    sections[getSectionName(match, now)].push(match);
  }
  sections.upcomingDate = sortByScheduledDate(sections.upcomingDate);
  return Object.keys(sections).map(name => ({ name, matches: sections[name] }));
};
