import { AppButton } from '../../../components/AppButton';
import { DoubleTapGuard } from '../../../components/DoubleTapGuard';
import { Row } from '../../../components/Layout';
import {
  getStageReached,
  isClosed,
  isEnded,
} from '../../../domain/matches/match';
import { getNextStage } from '../../../domain/matches/stages';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { STAGE_LABELS } from '../../../text/stageText';
import { NextStageDefinition } from './NextStageDefinition';
import { UndoButton } from './UndoButton';

/** An ended match has one row of buttons, which leaves room for its end reasons. */
export const MatchOutcomeButtons = ({ match, dayChange, onOutcome }) => {
  const hasLargeText = useHasLargeText();
  const nextStage = isClosed(match)
    ? null
    : getNextStage(getStageReached(match));
  return (
    <DoubleTapGuard gap="sm">
      {!hasLargeText && <NextStageDefinition match={match} />}
      {!isEnded(match) && (
        <AppButton
          label={
            nextStage ? `Advance to ${STAGE_LABELS[nextStage]}` : 'Advance'
          }
          hasCooldown
          isDisabled={!nextStage}
          onPress={() => onOutcome({ type: 'reached' })}
        />
      )}
      <Row gap="sm">
        <UndoButton match={match} dayChange={dayChange} />
        <AppButton
          label={isEnded(match) ? 'Advance' : 'Ended here'}
          variant="neutral"
          isFlexible
          isDisabled={!nextStage}
          onPress={() => onOutcome({ type: 'ended' })}
        />
      </Row>
    </DoubleTapGuard>
  );
};
