import { isInPeriod } from '../calendar/periods';

/** True when the match reached `stage` during `period`. */
export const hasReachedIn = (match, stage, period) =>
  match.events.some(
    event =>
      isInPeriod(event.at, period) &&
      event.stage === stage &&
      event.type === 'reached',
  );
