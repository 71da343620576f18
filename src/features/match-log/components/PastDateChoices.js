import { ChoiceGroup } from '../../../components/ChoiceGroup';
import {
  getEndReason,
  getStageReached,
  isClosed,
} from '../../../domain/matches/match';
import { hasPastDate } from '../../../domain/matches/matchStatus';
import { useNow } from '../../../store/storeHooks';

const OPTIONS = [
  { value: 'met_up', label: 'We met' },
  { value: 'moved', label: 'Moved' },
  { value: 'cancelled', label: 'Fell through' },
];

const OUTCOMES = {
  met_up: { type: 'reached' },
  cancelled: { type: 'ended', endReason: 'cancelled' },
};

const getAnswer = (match, now) => {
  if (isClosed(match)) {
    return getEndReason(match) ?? getStageReached(match);
  }
  return hasPastDate(match, now) ? null : 'moved';
};

/** Asks what became of a date whose day has passed. Once answered, it shows the answer. */
export const PastDateChoices = ({ match, onOutcome, onMove }) => (
  <ChoiceGroup
    label={`Did you meet ${match.nickname}?`}
    isJustified
    options={OPTIONS}
    value={getAnswer(match, useNow())}
    isDisabled={isClosed(match)}
    onChange={answer =>
      answer === 'moved' ? onMove() : onOutcome(OUTCOMES[answer])
    }
  />
);
