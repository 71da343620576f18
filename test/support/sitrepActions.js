import { buildMatch } from './builders';
import { parseLocalTime, shiftNow } from './time';
import { pressButton } from './userActions';

export const NOTICE_TITLE = 'Your sitrep is ready';
export const NEXT_DUE_AT = parseLocalTime('2027-02-22T09:00');

/** The options of a user who onboarded, and logged a date, `weekCount` weeks before `NOW`. */
export const buildHistory = weekCount => ({
  settings: { onboardedAt: shiftNow(-7 * weekCount) },
  matches: [
    buildMatch({ stage: 'met_up', reachedAt: shiftNow(-7 * weekCount) }),
  ],
});

export const openArchive = async () => {
  await pressButton('Sitrep');
  await pressButton('All sitreps');
};
