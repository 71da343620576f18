import { format } from 'date-fns/format';
import { subDays } from 'date-fns/subDays';
import { StyleSheet } from 'react-native';
import { Caption } from '../../../components/AppText';
import { ChoiceGroup } from '../../../components/ChoiceGroup';
import { Column, Row } from '../../../components/Layout';
import { SPACE } from '../../../constants/theme';
import { countDaysAgo } from '../../../domain/calendar/time';
import { getUpdatedAt } from '../../../domain/matches/match';
import { useNow } from '../../../store/storeHooks';
import { formatMonthDay } from '../../../text/formatDates';

const RECENT_DAY_COUNT = 14;
const EARLIEST_DAY_COUNT = 7;

/** Lists the days back to `maxDaysAgo`. A long range omits its middle: an outcome is recent, or closely followed the last event. */
const listDaysAgo = maxDaysAgo =>
  Array.from({ length: maxDaysAgo + 1 }, (_, daysAgo) => daysAgo).filter(
    daysAgo =>
      daysAgo < RECENT_DAY_COUNT || maxDaysAgo - daysAgo < EARLIEST_DAY_COUNT,
  );

const formatDayLabel = (daysAgo, now) => {
  if (daysAgo === 0) {
    return 'Today';
  }
  const day = subDays(now, daysAgo);
  return daysAgo < 7 ? format(day, 'EEE') : formatMonthDay(day);
};

/** Offers the days from today back to the latest event of `match`. */
export const PastDayChoices = ({ match, daysAgo, onChange }) => {
  const now = useNow();
  const options = listDaysAgo(countDaysAgo(getUpdatedAt(match), now)).map(
    value => ({ value, label: formatDayLabel(value, now) }),
  );
  return (
    <Row gap="sm">
      <Caption>When?</Caption>
      <Column isFlexible style={styles.days}>
        <ChoiceGroup
          label={`When it happened with ${match.nickname}`}
          isScrollable
          options={options}
          value={daysAgo}
          onChange={onChange}
        />
      </Column>
    </Row>
  );
};

const styles = StyleSheet.create({
  // A chip that the card's edge cuts off shows that the line scrolls.
  days: { marginRight: -SPACE.lg },
});
