import { hasFewMatches } from '../../../domain/diagnosis/diagnosis';
import { MATCHES_PER_DATE } from '../../../domain/funnel/benchmarks';
import {
  formatCount,
  formatFraction,
  formatMatchCount,
} from '../../../text/formatNumbers';
import { STAGE_LABELS } from '../../../text/stageText';
import { formatDateGain } from './formatDateGain';

export const BASE_RATE_EXPLANATION = `At the estimated benchmarks, about ${MATCHES_PER_DATE} matches make one date.`;

/** Logged dates outrank an estimate's counts. A plan's diagnosis has no `dateCounts`. */
export const getNoLeakHeadline = ({ funnel, dateCounts }) => {
  if (dateCounts?.recent > 0) {
    return `You had ${formatCount(dateCounts.recent, 'date')} in 4 weeks`;
  }
  if (dateCounts?.unanswered > 0) {
    return 'How did your date go?';
  }
  if (dateCounts?.upcoming > 0) {
    return `You have ${formatCount(dateCounts.upcoming, 'date')} coming up`;
  }
  if (funnel.matchedCount === 0) {
    return 'Dates start with matches';
  }
  const matchCountText = formatMatchCount(funnel.matchedCount);
  if (funnel.met_up.observed > 0) {
    const dateCountText = formatCount(funnel.met_up.observed, 'date');
    return `${dateCountText} from ${matchCountText}`;
  }
  return funnel.matchedCount < MATCHES_PER_DATE
    ? `No date from ${matchCountText} is normal`
    : `No date yet from ${matchCountText}`;
};

/** Gives the reason for the focus stage of a diagnosis without a leak. */
export const explainFocusStage = ({ source, focusStage, funnel, dateGain }) => {
  if (source === 'real' && funnel.matchedCount === 0) {
    return 'With no new match in your log, the best guess is your profile.';
  }
  if (focusStage === 'matched') {
    return hasFewMatches(funnel)
      ? 'Best guess: more matches will help you most.'
      : 'No stage is behind so far. Best guess: more matches.';
  }
  const counts = formatFraction(funnel[focusStage]);
  const focusText = `Best guess: ${STAGE_LABELS[focusStage]}, at ${counts}.`;
  const cost = formatDateGain(dateGain);
  return cost
    ? `${focusText} If that isn’t luck, it costs ${cost}, by our estimate.`
    : `${focusText} That could still be luck.`;
};
