import { isSameYear } from 'date-fns/isSameYear';
import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { AppText, Caption } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Tappable } from '../../../components/Tappable';
import { RADIUS, SIZE, SPACE } from '../../../constants/theme';
import { useColors } from '../../../hooks/useColors';
import { useNow } from '../../../store/storeHooks';
import { formatAxisLabel, formatPeriod } from '../periodText';
import { LockedHistory } from './LockedHistory';

/** Stands in until the first layout. */
const INITIAL_PLOT_WIDTH = 240;

/** Returns the newest point that has a value, else the newest. */
const findDefaultPoint = (points, valueLabels) =>
  points.filter((_, index) => valueLabels[index] !== null).pop() ??
  points[points.length - 1];

/**
 * A chart of one column per period, in a virtualized list that opens on the
 * newest. `renderMark(index, width)` draws a column, `valueLabels[index]` stands
 * under it, and `describePoint(point)` gives the counts that a tap on it shows.
 */
export const ChartCard = ({
  name,
  header,
  progress,
  hasLockedHistory,
  valueLabels,
  describePoint,
  renderMark,
}) => {
  const colors = useColors();
  const now = useNow();
  const { points, unit } = progress;
  const hasYear = !isSameYear(points[0].period.start, now);
  const [plotWidth, setPlotWidth] = useState(INITIAL_PLOT_WIDTH);
  const [selectedStart, setSelectedStart] = useState(null);
  const selectedPoint =
    points.find(point => point.period.start === selectedStart) ??
    findDefaultPoint(points, valueLabels);
  const visibleCount = Math.min(
    points.length,
    Math.floor(plotWidth / SIZE.touchTarget),
  );
  const columnWidth = plotWidth / visibleCount;

  const summarizePoint = point =>
    `${formatPeriod(point, { unit, now })}: ${describePoint(point)}`;

  // A hidden screen reports a width of 0.
  const measurePlot = ({ nativeEvent }) =>
    setPlotWidth(nativeEvent.layout.width || plotWidth);

  const renderColumn = ({ item: point, index }) => (
    <Tappable
      aria-label={`${name}. ${summarizePoint(point)}`}
      onPress={() => setSelectedStart(point.period.start)}
      style={[
        styles.column,
        { width: columnWidth },
        point === selectedPoint && { backgroundColor: colors.surface },
      ]}
    >
      <View aria-hidden style={styles.mark}>
        {renderMark(index, columnWidth)}
      </View>
      <AppText variant="tag" isCentered allowFontScaling={false}>
        {valueLabels[index] ?? '–'}
      </AppText>
      <AppText
        variant="small"
        color="mutedText"
        isCentered
        allowFontScaling={false}
      >
        {formatAxisLabel(point, { unit, hasYear })}
      </AppText>
    </Tappable>
  );

  return (
    <Card gap="xs">
      {header}
      <Caption color="text">{summarizePoint(selectedPoint)}</Caption>
      <View style={styles.chart}>
        {hasLockedHistory && <LockedHistory />}
        <View style={styles.plot} onLayout={measurePlot}>
          <FlatList
            key={`${unit}-${points.length}-${columnWidth}`}
            horizontal
            data={points}
            renderItem={renderColumn}
            keyExtractor={point => String(point.period.start)}
            getItemLayout={(_, index) => ({
              index,
              length: columnWidth,
              offset: index * columnWidth,
            })}
            initialScrollIndex={points.length - visibleCount}
            initialNumToRender={visibleCount}
            windowSize={3}
            showsHorizontalScrollIndicator={false}
          />
        </View>
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  chart: { flexDirection: 'row' },
  plot: { flex: 1 },
  column: {
    justifyContent: 'flex-start',
    paddingBottom: SPACE.xs,
    borderRadius: RADIUS.tile,
  },
  mark: { pointerEvents: 'none' },
});
