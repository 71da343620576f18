import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { getISODay } from 'date-fns/getISODay';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Tappable } from '../../../components/Tappable';
import { RADIUS, SIZE, SPACE } from '../../../constants/theme';
import { useColors } from '../../../hooks/useColors';
import { useNow } from '../../../store/storeHooks';

const WEEKDAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

/** Seven columns leave no room for larger text. */
const GridText = props => (
  <AppText isCentered maxFontSizeMultiplier={1.3} {...props} />
);

/** Returns each week's seven offsets in days from `now`, from Monday. */
const listWeekOffsets = (now, maxDaysAhead) => {
  const weeks = [];
  for (let monday = 1 - getISODay(now); monday <= maxDaysAhead; monday += 7) {
    weeks.push(WEEKDAYS.map((_, index) => monday + index));
  }
  return weeks;
};

const DayCell = ({ day, isToday, onPress }) => {
  const colors = useColors();
  const backgroundColor = isToday ? colors.primaryTint : colors.surface;
  return (
    <Tappable
      aria-label={format(day, 'EEEE, MMMM d')}
      onPress={onPress}
      style={styles.cell}
    >
      <View style={[styles.day, { backgroundColor }]}>
        <GridText variant="strong" color={isToday ? 'primaryText' : 'text'}>
          {format(day, 'd')}
        </GridText>
        <GridText variant="small" color={isToday ? 'primaryText' : 'mutedText'}>
          {isToday ? 'Today' : format(day, 'MMM')}
        </GridText>
      </View>
    </Tappable>
  );
};

/** A calendar from today to `maxDaysAhead`. `onSelect` takes the number of days ahead. */
export const UpcomingDayGrid = ({ maxDaysAhead, onSelect }) => {
  const now = useNow();

  const renderCell = daysAhead =>
    daysAhead < 0 || daysAhead > maxDaysAhead ? (
      <View key={daysAhead} style={styles.cell} />
    ) : (
      <DayCell
        key={daysAhead}
        day={addDays(now, daysAhead)}
        isToday={daysAhead === 0}
        onPress={() => onSelect(daysAhead)}
      />
    );

  return (
    <View style={styles.grid}>
      <View aria-hidden style={styles.week}>
        {WEEKDAYS.map(weekday => (
          <GridText key={weekday} variant="small" color="mutedText" isFlexible>
            {weekday}
          </GridText>
        ))}
      </View>
      {listWeekOffsets(now, maxDaysAhead).map(offsets => (
        <View key={offsets[0]} style={styles.week}>
          {offsets.map(renderCell)}
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  // On the narrowest phones, seven touch targets extend into the sheet's padding.
  grid: {
    alignSelf: 'center',
    width: '100%',
    minWidth: WEEKDAYS.length * SIZE.touchTarget,
  },
  week: { flexDirection: 'row' },
  cell: { flex: 1 },
  day: { margin: 2, paddingVertical: SPACE.xs, borderRadius: RADIUS.tile },
});
