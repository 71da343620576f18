import { isSameYear } from 'date-fns/isSameYear';
import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Caption } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import { Tappable } from '../../../components/Tappable';
import { RADIUS, SIZE, SPACE } from '../../../constants/theme';
import { useColors } from '../../../hooks/useColors';
import { useNow } from '../../../store/storeHooks';
import { formatAxisLabel, formatPeriod } from '../periodText';
import { ChartLabel } from './ChartLabel';
import { LockMarker } from './LockMarker';

/** Used until the first layout. */
const INITIAL_PLOT_WIDTH = 240;

/**
 * One column per period, in a virtualized list that opens on the newest.
 * `renderMark(index, width)` draws a column, and `describePoint(point)` gives the
 * counts that a tap on it shows. `children` lie over the columns and do not scroll.
 */
export const PeriodChart = ({
  name,
  progress: { points, unit },
  defaultPoint,
  hasLockedHistory,
  describePoint,
  renderMark,
  children,
}) => {
  const colors = useColors();
  const now = useNow();
  const hasYear = !isSameYear(points[0].period.start, now);
  const [plotWidth, setPlotWidth] = useState(INITIAL_PLOT_WIDTH);
  const [selectedStart, setSelectedStart] = useState(null);
  const selectedPoint =
    points.find(point => point.period.start === selectedStart) ?? defaultPoint;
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
      <ChartLabel variant="small" color="mutedText">
        {formatAxisLabel(point, { unit, hasYear })}
      </ChartLabel>
    </Tappable>
  );

  return (
    <Column gap="xs">
      <Caption color="text">{summarizePoint(selectedPoint)}</Caption>
      <Row gap="xs" style={styles.chart}>
        {hasLockedHistory && <LockMarker />}
        <Column isFlexible testID="chart-plot" onLayout={measurePlot}>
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
          {children}
        </Column>
      </Row>
      {visibleCount < points.length && (
        <Row gap="xs">
          <Icon name="arrow-back" size={14} color="mutedText" />
          <Caption isFlexible>Swipe for earlier {unit}s</Caption>
        </Row>
      )}
    </Column>
  );
};

const styles = StyleSheet.create({
  chart: { alignItems: 'stretch' },
  column: {
    justifyContent: 'flex-start',
    paddingBottom: SPACE.xs,
    borderRadius: RADIUS.tile,
  },
  mark: { pointerEvents: 'none' },
});
