import { StyleSheet, useWindowDimensions } from 'react-native';
import { AppText, Caption, Heading } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Column, Row, SplitRow } from '../../../components/Layout';
import { formatFraction, formatOutcomes } from '../../../text/formatNumbers';
import { STAGE_LABELS } from '../../../text/stageText';
import { formatPointChange } from '../sitrepText';

// The minimum widths at the default text size.
const STAGE_WIDTH = 80;
const WEEKS_WIDTH = 156;

/** `children` are the two weeks' cells. Under large text they wrap below `stageCell`. */
const TableRow = ({ stageCell, children, ...rowProps }) => {
  const { fontScale } = useWindowDimensions();
  return (
    <SplitRow {...rowProps}>
      <Column style={[styles.group, { flexBasis: STAGE_WIDTH * fontScale }]}>
        {stageCell}
      </Column>
      <Row
        gap="xs"
        style={[styles.group, { flexBasis: WEEKS_WIDTH * fontScale }]}
      >
        {children}
      </Row>
    </SplitRow>
  );
};

const formatCell = counts =>
  counts.eligible === 0 ? '–' : formatFraction(counts);

const DeltaRow = ({ delta, isCelebrated }) => {
  const { stage, previous, current } = delta;
  const pointChange = formatPointChange(delta);
  const labelParts = [
    `${STAGE_LABELS[stage]}: ${formatOutcomes(previous)} the week before`,
    `${formatOutcomes(current)} this week`,
    pointChange,
  ];
  return (
    <TableRow
      accessible
      role="group"
      aria-label={labelParts.filter(Boolean).join(', ')}
      stageCell={
        <>
          <AppText variant="strong">{STAGE_LABELS[stage]}</AppText>
          {pointChange && (
            <Caption color={isCelebrated ? 'success' : 'mutedText'}>
              {pointChange}
            </Caption>
          )}
        </>
      }
    >
      <AppText style={styles.weekCell}>{formatCell(previous)}</AppText>
      <AppText
        variant={isCelebrated ? 'strong' : 'body'}
        color={isCelebrated ? 'success' : 'text'}
        style={styles.weekCell}
      >
        {formatCell(current)}
      </AppText>
    </TableRow>
  );
};

/** Renders nothing without `deltas`. */
export const StageDeltaTable = ({ title, deltas, celebratedDeltas = [] }) =>
  deltas.length > 0 && (
    <>
      <Heading>{title}</Heading>
      <Card gap="md">
        <TableRow>
          <Caption style={styles.weekCell}>Week before</Caption>
          <Caption style={styles.weekCell}>This week</Caption>
        </TableRow>
        {deltas.map(delta => (
          <DeltaRow
            key={delta.stage}
            delta={delta}
            isCelebrated={celebratedDeltas.includes(delta)}
          />
        ))}
      </Card>
    </>
  );

const styles = StyleSheet.create({
  group: { flexGrow: 1, flexShrink: 1 },
  weekCell: { flex: 1, textAlign: 'right' },
});
