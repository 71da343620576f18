import { StyleSheet } from 'react-native';
import { AppText, Heading } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Column, Row } from '../../../components/Layout';
import { formatFraction, formatOutcomes } from '../../../text/formatNumbers';
import { STAGE_LABELS } from '../../../text/stageText';
import { formatPointChange } from '../sitrepText';

/** Above this, a stage's label no longer fits its column on a small phone. */
const MAX_TABLE_FONT_SCALE = 1.3;

const TableText = props => (
  <AppText maxFontSizeMultiplier={MAX_TABLE_FONT_SCALE} {...props} />
);

const formatCell = counts =>
  counts.eligible === 0 ? '–' : formatFraction(counts);

const describeDelta = delta =>
  [
    `${STAGE_LABELS[delta.stage]}: ${formatOutcomes(
      delta.previous,
    )} the week before`,
    `${formatOutcomes(delta.current)} this week`,
    formatPointChange(delta),
  ]
    .filter(Boolean)
    .join(', ');

const DeltaRow = ({ delta, isCelebrated }) => {
  const pointChange = formatPointChange(delta);
  return (
    <Row accessible role="group" aria-label={describeDelta(delta)} gap="xs">
      <Column style={styles.stageCell}>
        <TableText variant="strong">{STAGE_LABELS[delta.stage]}</TableText>
        {pointChange && (
          <TableText
            variant="caption"
            color={isCelebrated ? 'success' : 'mutedText'}
          >
            {pointChange}
          </TableText>
        )}
      </Column>
      <TableText style={styles.weekCell}>
        {formatCell(delta.previous)}
      </TableText>
      <TableText
        variant={isCelebrated ? 'strong' : 'body'}
        color={isCelebrated ? 'success' : 'text'}
        style={styles.weekCell}
      >
        {formatCell(delta.current)}
      </TableText>
    </Row>
  );
};

/** Renders nothing without `deltas`. */
export const StageDeltaTable = ({ title, deltas, celebratedDeltas = [] }) =>
  deltas.length > 0 && (
    <>
      <Heading>{title}</Heading>
      <Card gap="md">
        <Row gap="xs">
          <Column style={styles.stageCell} />
          {['Week before', 'This week'].map(label => (
            <TableText
              key={label}
              variant="caption"
              color="mutedText"
              style={styles.weekCell}
            >
              {label}
            </TableText>
          ))}
        </Row>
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
  stageCell: { flex: 4 },
  weekCell: { flex: 3, textAlign: 'right' },
});
