import { canUndo, getStageReached, getUpdatedAt, isClosed } from './match';
import { STAGES, getNextStage } from './stages';
import { normalizeLine } from '../common/text';
import { countDaysAgo, subtractDays } from '../calendar/time';

// A transition that does not apply returns the same `match` object.

export const applyDetails = (match, { nickname, sourceApp, isInbound }) => ({
  ...match,
  nickname: normalizeLine(nickname),
  sourceApp: normalizeLine(sourceApp ?? '') || null,
  isInbound,
});

/** Creates a match at `stage`. The steps between the first and the latest take the match day. */
export const createMatch = (
  { stage, matchedDaysAgo, latestStepDaysAgo, ...details },
  { now, createId },
) => {
  const matchedAt = subtractDays(now, matchedDaysAgo);
  const latestStepAt = Math.max(
    matchedAt,
    subtractDays(now, latestStepDaysAgo ?? matchedDaysAgo),
  );
  const latestIndex = STAGES.indexOf(stage);
  const events = STAGES.slice(0, latestIndex + 1).map((eventStage, index) => ({
    id: createId(),
    type: 'reached',
    stage: eventStage,
    at: index > 0 && index === latestIndex ? latestStepAt : matchedAt,
  }));
  return applyDetails({ id: createId(), events }, details);
};

const appendEvent = (match, { type, stage }, { now, createId }) => {
  if (isClosed(match)) {
    return match;
  }
  // Keeps the events in order when the clock has been set back.
  const at = Math.max(now, getUpdatedAt(match));
  return {
    ...match,
    events: [...match.events, { id: createId(), type, stage, at }],
  };
};

export const applyAdvance = (match, context) =>
  appendEvent(
    match,
    { type: 'reached', stage: getNextStage(getStageReached(match)) },
    context,
  );

export const applyEnd = (match, context) =>
  appendEvent(match, { type: 'ended', stage: getStageReached(match) }, context);

export const applyUndo = match =>
  canUndo(match) ? { ...match, events: match.events.slice(0, -1) } : match;

/** Moves one event to another day. The events that it passes move with it, to stay in order. */
export const applyEventDay = (match, { eventId, daysAgo, now }) => {
  const movedIndex = match.events.findIndex(event => event.id === eventId);
  if (
    movedIndex === -1 ||
    countDaysAgo(match.events[movedIndex].at, now) === daysAgo
  ) {
    return match;
  }
  const at = subtractDays(now, daysAgo);
  const shouldMove = (event, index) =>
    index === movedIndex ||
    (index < movedIndex ? event.at > at : event.at < at);
  return {
    ...match,
    events: match.events.map((event, index) =>
      shouldMove(event, index) ? { ...event, at } : event,
    ),
  };
};
