import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Caption } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Layout';
import { countBySourceApp } from '../../../domain/funnel/countBySourceApp';
import { useNow } from '../../../store/storeHooks';
import {
  formatCount,
  formatInteger,
  formatMatchCount,
} from '../../../text/formatNumbers';

/** Larger text would break the words of four columns. */
const MAX_CELL_FONT_SCALE = 1.1;

/** The relative widths of the count columns. */
const CELL_FLEX_VALUES = [4, 5, 3];

const TableRow = ({ title, cells, isHeader = false, ...rowProps }) => {
  const Cell = isHeader ? Caption : AppText;
  return (
    <Row gap="xs" accessible {...rowProps}>
      <AppText
        variant={isHeader ? 'heading' : 'strong'}
        maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </AppText>
      {cells.map((cell, index) => (
        <Cell
          key={index}
          maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
          style={[styles.cell, { flex: CELL_FLEX_VALUES[index] }]}
        >
          {cell}
        </Cell>
      ))}
    </Row>
  );
};

const SourceAppRow = ({ sourceApp, counts }) => {
  const title = sourceApp ?? 'No app';
  const description = [
    formatMatchCount(counts.matched),
    formatCount(counts.sustained, 'good chat'),
    formatCount(counts.met_up, 'date'),
  ].join(', ');
  return (
    <TableRow
      role="group"
      aria-label={`${title}: ${description}`}
      title={title}
      cells={[counts.matched, counts.sustained, counts.met_up].map(
        formatInteger,
      )}
    />
  );
};

/** Renders nothing until the window has two source apps. */
export const SourceAppTable = ({ matches, windowDays }) => {
  const now = useNow();
  const rows = useMemo(
    () => countBySourceApp(matches, { now, windowDays }),
    [matches, now, windowDays],
  );
  if (rows.length === 0) {
    return null;
  }
  return (
    <Card>
      <TableRow
        isHeader
        role="heading"
        aria-label="By app"
        title="By app"
        cells={['Matches', 'Good chats', 'Dates']}
      />
      {rows.map(row => (
        <SourceAppRow key={row.sourceApp ?? ''} {...row} />
      ))}
      <Caption>
        Small counts differ by luck, so this picks no winner. Chats and dates
        count on their own day, whenever you matched.
      </Caption>
    </Card>
  );
};

const styles = StyleSheet.create({
  title: { flex: 5 },
  cell: { textAlign: 'right' },
});
