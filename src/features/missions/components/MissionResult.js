import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Caption } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Column, Row } from '../../../components/Layout';
import { RADIUS, SPACE } from '../../../constants/theme';
import {
  RESULT_WINDOW_DAYS,
  computeMissionResult,
} from '../../../domain/missions/computeMissionResult';
import { useFocusedMatches } from '../../../hooks/useFocusedMatches';
import { useLogStart } from '../../../hooks/useLogStart';
import { useNow } from '../../../store/storeHooks';
import {
  formatCount,
  formatMatchCount,
  formatOutcomes,
} from '../../../text/formatNumbers';
import { STAGE_LABELS } from '../../../text/stageText';

const describeMatchedCounts = ({ matchedCount, dayCount }) =>
  matchedCount === 0 && dayCount === 0
    ? 'nothing logged'
    : `${formatMatchCount(matchedCount)}\nin ${formatCount(
        Math.max(1, dayCount),
        'day',
      )}`;

const PeriodCounts = ({ label, counts }) => (
  <Card tone="neutral" style={styles.period}>
    <Column>
      <Caption>{label}</Caption>
      <AppText variant="strong" maxFontSizeMultiplier={1.5}>
        {'matchedCount' in counts
          ? describeMatchedCounts(counts)
          : formatOutcomes(counts)}
      </AppText>
    </Column>
  </Card>
);

/** The counts of a mission's stage, before it began and after. */
export const MissionResult = ({ mission }) => {
  const matches = useFocusedMatches();
  const logStart = useLogStart();
  const now = useNow();
  const { before, after, isFinal } = useMemo(
    () => computeMissionResult(mission, { matches, logStart, now }),
    [mission, matches, logStart, now],
  );
  return (
    <>
      <Row gap="sm" style={styles.periods}>
        <PeriodCounts
          label={`${RESULT_WINDOW_DAYS} days before`}
          counts={before}
        />
        <PeriodCounts
          label={
            isFinal ? `${RESULT_WINDOW_DAYS} days after` : 'Since it began'
          }
          counts={after}
        />
      </Row>
      <Caption>
        This shows what happened at {STAGE_LABELS[mission.stage]}, not why.
      </Caption>
    </>
  );
};

const styles = StyleSheet.create({
  periods: { alignItems: 'stretch' },
  period: {
    flex: 1,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.control,
  },
});
