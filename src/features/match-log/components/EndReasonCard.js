import { Caption, Heading } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { ChoiceGroup } from '../../../components/ChoiceGroup';
import { Column } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { TextLink } from '../../../components/TextLink';
import {
  DECLINED_PROPOSAL,
  isDeclinedBeforeAsking,
  listEndReasons,
} from '../../../domain/matches/endReasons';
import { getEndReason, getStageReached } from '../../../domain/matches/match';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import {
  describeEndEffect,
  getEndReasonLabel,
} from '../../../text/endReasonText';
import { STAGE_LABELS } from '../../../text/stageText';

/** A tap on the selected reason removes it. */
export const EndReasonCard = ({ match, onOutcome }) => {
  const stage = getStageReached(match);
  const endReason = getEndReason(match);
  const effect = describeEndEffect(match);
  useAnnouncement(effect);

  const toggleReason = reason =>
    onOutcome({
      type: 'ended',
      endReason: reason === endReason ? null : reason,
    });

  return (
    <Card gap="md">
      <Column>
        <Heading>Ended at {STAGE_LABELS[stage]}</Heading>
        <Caption>What happened? Optional</Caption>
      </Column>
      <ChoiceGroup
        label="What happened?"
        options={listEndReasons(match).map(value => ({
          value,
          label: getEndReasonLabel(value, stage),
        }))}
        value={endReason}
        isJustified
        hasCooldown
        onChange={toggleReason}
      />
      <Notice
        tone={endReason ? 'accent' : 'neutral'}
        icon={endReason === 'declined' ? 'heart-outline' : 'funnel-outline'}
        body={effect}
      >
        {isDeclinedBeforeAsking(match) && (
          <TextLink
            label="I did ask: count it for Asked out"
            onPress={() => onOutcome(DECLINED_PROPOSAL)}
          />
        )}
      </Notice>
    </Card>
  );
};
