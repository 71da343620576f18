import { createEvent } from '../../src/domain/matches/matchTransitions';
import { STAGES } from '../../src/domain/matches/stages';
import { DAY_MS, HOUR_MS } from '../../src/domain/calendar/time';

// prettier-ignore
const NICKNAMES = [
  'Sky', 'Climber', 'Maya', 'Red bike', 'Noor', 'Potter', 'Jo', 'Two cats', 'Lena', 'Violinist',
  'Ines', 'Marathon', 'Tess', 'Book club', 'Priya', 'Surfer', 'Zoë', 'Architect', 'Kit', 'Baker',
];
const SOURCE_APPS = ['Hinge', 'Hinge', 'Hinge', 'Tinder', 'Tinder', 'Bumble'];
const END_PROBABILITY = 0.35;

/** A Lehmer generator, so that one seed always gives the same log. */
const createRandom = seed => {
  const modulus = 2 ** 31 - 1;
  let state = seed;
  return () => {
    state = (state * 48271) % modulus;
    return state / modulus;
  };
};

const buildNickname = index => {
  const repeatCount = Math.floor(index / NICKNAMES.length);
  const nickname = NICKNAMES[index % NICKNAMES.length];
  return repeatCount === 0 ? nickname : `${nickname} ${repeatCount + 1}`;
};

const simulateEvents = ({ matchedAt, rates, getRandom }) => {
  const events = [{ type: 'reached', stage: 'matched', at: matchedAt }];
  for (const stage of STAGES.slice(1)) {
    const previous = events[events.length - 1];
    const at = previous.at + Math.round((1 + getRandom() * 40) * HOUR_MS);
    if (getRandom() >= rates[stage]) {
      return getRandom() < END_PROBABILITY
        ? [...events, { type: 'ended', stage: previous.stage, at }]
        : events;
    }
    events.push({ type: 'reached', stage, at });
  }
  return events;
};

/** Simulates `matchCount` matches over the `dayCount` days before `now`, converting at `rates`. */
export const simulateMatches = ({ matchCount, dayCount, rates, seed }, now) => {
  const getRandom = createRandom(seed);
  const intervalMs = (dayCount * DAY_MS) / matchCount;
  return Array.from({ length: matchCount }, (_, index) => {
    const id = `sample-${index}`;
    const matchedAt = Math.round(
      now - (matchCount - index - getRandom()) * intervalMs,
    );
    const sourceApp = SOURCE_APPS[Math.floor(getRandom() * SOURCE_APPS.length)];
    const events = simulateEvents({ matchedAt, rates, getRandom })
      .filter(event => event.at <= now)
      .map((event, position) => createEvent(event, () => `${id}-${position}`));
    return {
      id,
      nickname: buildNickname(matchCount - 1 - index),
      sourceApp,
      isInbound: sourceApp === 'Bumble',
      events,
    };
  });
};
