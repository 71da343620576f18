import { listEndReasons } from './endReasons';
import {
  canUndo,
  getEndReason,
  getLatestEvent,
  getStageReached,
  getUpdatedAt,
  isClosed,
  isEnded,
} from './match';
import { STAGES, getNextStage, isAtOrAfter } from './stages';
import { normalizeLine } from '../common/text';
import { convertDaysAgo, countDaysAgo, getEndOfDay } from '../calendar/time';

// A transition that does not apply returns the same `match` object.

export const MAX_DAYS_AHEAD = 60;

/** @returns {import('./match').StageEvent} */
export const createEvent = (fields, createId) => ({
  id: createId(),
  scheduledFor: null,
  endReason: null,
  ...fields,
});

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
  const matchedAt = convertDaysAgo(matchedDaysAgo, now);
  const latestStepAt = Math.max(
    matchedAt,
    convertDaysAgo(latestStepDaysAgo ?? matchedDaysAgo, now),
  );
  const latestIndex = STAGES.indexOf(stage);
  const events = STAGES.slice(0, latestIndex + 1).map((eventStage, index) => {
    const at = index > 0 && index === latestIndex ? latestStepAt : matchedAt;
    return createEvent({ type: 'reached', stage: eventStage, at }, createId);
  });
  return applyDetails({ id: createId(), events }, details);
};

const appendEvent = (match, fields, { now, createId }) => {
  if (isClosed(match)) {
    return match;
  }
  // Keeps the events in order when the clock has been set back.
  const at = Math.max(now, getUpdatedAt(match));
  const event = createEvent(
    { stage: getStageReached(match), at, ...fields },
    createId,
  );
  return { ...match, events: [...match.events, event] };
};

export const applyAdvance = (match, context) =>
  appendEvent(
    match,
    { type: 'reached', stage: getNextStage(getStageReached(match)) },
    context,
  );

/** Advances through every stage up to `stage`. */
export const applyAdvanceTo = (match, stage, context) =>
  isClosed(match) || isAtOrAfter(getStageReached(match), stage)
    ? match
    : applyAdvanceTo(applyAdvance(match, context), stage, context);

export const canExtend = match =>
  !isClosed(match) && isAtOrAfter(getStageReached(match), 'replied');

export const applyExtension = (match, context) =>
  canExtend(match) ? appendEvent(match, { type: 'extended' }, context) : match;

export const canScheduleDate = match =>
  !isClosed(match) && getStageReached(match) === 'asked_out';

/** Records a date `daysAhead` days from today, as an extension. */
export const applyScheduledDate = (match, daysAhead, context) =>
  canScheduleDate(match)
    ? appendEvent(
        match,
        { type: 'extended', scheduledFor: getEndOfDay(context.now, daysAhead) },
        context,
      )
    : match;

export const applyEnd = (match, context) =>
  appendEvent(match, { type: 'ended' }, context);

/** Sets the reason of an ended match. Null removes it. */
export const applyEndReason = (match, endReason) => {
  const isValid =
    endReason === null || listEndReasons(match).includes(endReason);
  if (!isEnded(match) || !isValid || endReason === getEndReason(match)) {
    return match;
  }
  return {
    ...match,
    events: [
      ...match.events.slice(0, -1),
      { ...getLatestEvent(match), endReason },
    ],
  };
};

export const applyUndo = match =>
  canUndo(match) ? { ...match, events: match.events.slice(0, -1) } : match;

export const applyReopen = match => (isEnded(match) ? applyUndo(match) : match);

/** Moves one event to another day. The events that it passes move with it, to stay in order. */
export const applyEventDay = (match, { eventId, daysAgo, now }) => {
  const movedIndex = match.events.findIndex(event => event.id === eventId);
  if (
    movedIndex === -1 ||
    countDaysAgo(match.events[movedIndex].at, now) === daysAgo
  ) {
    return match;
  }
  const at = convertDaysAgo(daysAgo, now);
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
