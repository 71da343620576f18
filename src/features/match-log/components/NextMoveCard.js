import { AppText, Caption, Heading } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Column } from '../../../components/Layout';
import {
  STALE_AFTER_DAYS,
  getMatchStatus,
  getTimeoutAt,
  hasPastDate,
  hasUpcomingDate,
} from '../../../domain/matches/matchStatus';
import { useSheet } from '../../../hooks/useSheet';
import { useNow } from '../../../store/storeHooks';
import { describeScheduledDate } from '../../../text/describeMatch';
import { describeNextMove } from '../../../text/describeNextMove';
import { formatUpcomingDay } from '../../../text/formatDates';
import { SCHEDULED_DATE_EFFECT } from '../describeOutcome';
import { DateSheet } from './DateSheet';
import { ExtensionButtons } from './ExtensionButtons';
import { PastDateChoices } from './PastDateChoices';

const describeStatus = (match, now) => {
  if (getMatchStatus(match, now) === 'stale') {
    return {
      title: 'Gone quiet',
      color: 'warning',
      caption: `No news for over ${STALE_AFTER_DAYS} days. If it picks up again, it still counts.`,
    };
  }
  if (hasUpcomingDate(match, now)) {
    return {
      title: describeScheduledDate(match, now),
      color: 'success',
      caption: SCHEDULED_DATE_EFFECT,
    };
  }
  const timeoutDay = formatUpcomingDay(getTimeoutAt(match), now);
  return {
    title: 'Next move',
    color: 'mutedText',
    caption: `Without news, it goes quiet ${timeoutDay}.`,
  };
};

/** The guidance for an open match, and the outcomes that keep it pending. */
export const NextMoveCard = ({ match, onOutcome }) => {
  const now = useNow();
  const dateSheet = useSheet();
  const { title, color, caption } = describeStatus(match, now);
  return (
    <Card>
      <Column gap="xs">
        <Heading variant="overline" color={color}>
          {title}
        </Heading>
        <AppText variant="button">{describeNextMove(match, now)}</AppText>
        <Caption>{caption}</Caption>
      </Column>
      {hasPastDate(match, now) ? (
        <PastDateChoices
          match={match}
          onOutcome={onOutcome}
          onMove={dateSheet.open}
        />
      ) : (
        <ExtensionButtons
          match={match}
          onOutcome={onOutcome}
          onSchedule={dateSheet.open}
        />
      )}
      <DateSheet sheet={dateSheet} onOutcome={onOutcome} />
    </Card>
  );
};
