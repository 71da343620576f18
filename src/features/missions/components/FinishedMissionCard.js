import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Caption } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Column, Row } from '../../../components/Layout';
import { Tag } from '../../../components/Tag';
import { RADIUS, SPACE } from '../../../constants/theme';
import { computeMissionResult } from '../../../domain/missions/computeMissionResult';
import { RECENT_WINDOW_DAYS } from '../../../domain/funnel/funnel';
import { getMissionTemplate } from '../../../domain/missions/templates';
import { useFocusedMatches } from '../../../hooks/useFocusedMatches';
import { useLogStart } from '../../../hooks/useLogStart';
import { useNow } from '../../../store/storeHooks';
import { formatDate } from '../../../text/formatDates';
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
      <AppText variant="strong">
        {'matchedCount' in counts
          ? describeMatchedCounts(counts)
          : formatOutcomes(counts)}
      </AppText>
    </Column>
  </Card>
);

export const FinishedMissionCard = ({ mission }) => {
  const matches = useFocusedMatches();
  const logStart = useLogStart();
  const now = useNow();
  const { before, since } = useMemo(
    () => computeMissionResult(mission, { matches, logStart, now }),
    [mission, matches, logStart, now],
  );
  return (
    <Card>
      <Row gap="sm">
        <Column isFlexible>
          <AppText variant="strong">
            {getMissionTemplate(mission.templateId).title}
          </AppText>
          <Caption>
            {STAGE_LABELS[mission.stage]} · began{' '}
            {formatDate(mission.startedAt)}
          </Caption>
        </Column>
        {mission.status === 'completed' ? (
          <Tag label="Completed" tone="success" />
        ) : (
          <Tag label="Abandoned" />
        )}
      </Row>
      <Row gap="sm" style={styles.periods}>
        <PeriodCounts
          label={`${RECENT_WINDOW_DAYS} days before`}
          counts={before}
        />
        <PeriodCounts label="Since it began" counts={since} />
      </Row>
      <Caption>
        Numbers move for many reasons, so this shows what happened, not why.
      </Caption>
    </Card>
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
