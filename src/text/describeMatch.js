import {
  getStageReached,
  getUpdatedAt,
  isEnded,
} from '../domain/matches/match';
import { formatAge } from './formatDates';
import { STAGE_LABELS } from './stageText';

/** Returns "Replied · 2 h ago · Hinge". */
export const describeMatch = (match, now) =>
  [
    (isEnded(match) ? 'Ended at ' : '') + STAGE_LABELS[getStageReached(match)],
    formatAge(getUpdatedAt(match), now),
    match.sourceApp,
  ]
    .filter(Boolean)
    .join(' · ');
