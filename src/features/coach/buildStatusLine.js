import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { STATUS_LINE_LABEL } from '../../domain/coach/thread';
import {
  getEndReason,
  getLatestEvent,
  getLatestStep,
  getScheduledFor,
  isEnded,
} from '../../domain/matches/match';
import { hasPastDate, hasUpcomingDate } from '../../domain/matches/matchStatus';
import { formatDaysAgo, formatUpcomingDay } from '../../text/formatDates';

const STAGE_PHRASES = {
  matched: 'matched, no message yet',
  opened: 'first message sent, no reply yet',
  replied: 'they replied',
  sustained: 'a good chat',
  asked_out: 'asked out',
  met_up: 'met up',
};

// When the match writes first, `opened` waits on the user and `replied` was his step.
const INBOUND_STAGE_PHRASES = {
  ...STAGE_PHRASES,
  opened: 'they wrote first and I have not answered yet',
  replied: 'they wrote first and I answered',
};

const END_REASON_PHRASES = {
  no_response: 'no answer',
  declined: 'they said no',
  cancelled: 'date fell through',
  withdrawn: 'I passed',
  spam: 'not real',
};

const formatDateDay = (time, now) => {
  const dayCount = differenceInCalendarDays(time, now);
  return dayCount <= 1
    ? formatUpcomingDay(time, now)
    : `${format(time, 'EEEE')} (in ${dayCount} days)`;
};

const findDetail = (match, now) => {
  if (isEnded(match)) {
    const reason = END_REASON_PHRASES[getEndReason(match)];
    return reason ? `ended: ${reason}` : 'ended';
  }
  if (hasUpcomingDate(match, now)) {
    return `date set for ${formatDateDay(getScheduledFor(match), now)}`;
  }
  if (hasPastDate(match, now)) {
    return `date was ${formatDaysAgo(getScheduledFor(match), now)}`;
  }
  const { type, at } = getLatestEvent(match);
  if (type === 'extended') {
    return `still talking as of ${formatDaysAgo(at, now)}`;
  }
  return match.isInbound && getLatestStep(match).stage === 'matched'
    ? 'they write first'
    : null;
};

/** Returns the first line of a match's conversation, or '' without a match. */
export const buildStatusLine = (match, now) => {
  if (!match) {
    return '';
  }
  const { stage, at } = getLatestStep(match);
  const parts = [
    match.isInbound ? INBOUND_STAGE_PHRASES[stage] : STAGE_PHRASES[stage],
    `last step ${formatDaysAgo(at, now)}`,
    findDetail(match, now),
  ];
  return `${STATUS_LINE_LABEL} ${parts.filter(Boolean).join(', ')}.`;
};
