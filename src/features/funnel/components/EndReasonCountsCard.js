import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Column, Row } from '../../../components/Layout';
import { RateBar } from '../../../components/RateBar';
import { TextLink } from '../../../components/TextLink';
import { SPACE } from '../../../constants/theme';
import { getPreviousStage } from '../../../domain/funnel/attempts';
import {
  countEndReasons,
  findCommonestEndReason,
} from '../../../domain/funnel/countEndReasons';
import { getEndReasonLabel } from '../../../text/endReasonText';
import { formatInteger } from '../../../text/formatNumbers';
import { useUnconfirmedLosses } from '../../match-log/hooks/useUnconfirmedLosses';
import { explainEndReason } from '../text/stageBreakdownText';

const getReasonLabel = (reason, stage) =>
  reason === 'unspecified'
    ? 'You haven’t said'
    : getEndReasonLabel(reason, getPreviousStage(stage));

/** Returns `[reason, count]` pairs by descending count, with `unspecified` last. */
const listReasonCounts = ({ unspecified, ...reasonCounts }) =>
  [
    ...Object.entries(reasonCounts).sort(([, a], [, b]) => b - a),
    ['unspecified', unspecified],
  ].filter(([, count]) => count > 0);

const ReasonRow = ({ label, count, totalCount }) => (
  <Row accessible role="group" aria-label={`${label}: ${count}`}>
    <AppText isFlexible>{label}</AppText>
    <Column style={styles.bar}>
      <RateBar result={{ rate: count / totalCount }} />
    </Column>
    <AppText variant="strong" style={styles.count}>
      {formatInteger(count)}
    </AppText>
  </Row>
);

export const EndReasonCountsCard = ({ stage, windowDays, lostMatches }) => {
  const navigation = useNavigation();
  const counts = countEndReasons(lostMatches);
  const matchIds = useUnconfirmedLosses({ stage, windowDays }).map(
    match => match.id,
  );
  return (
    <Card>
      {listReasonCounts(counts).map(([reason, count]) => (
        <ReasonRow
          key={reason}
          label={getReasonLabel(reason, stage)}
          count={count}
          totalCount={lostMatches.length}
        />
      ))}
      <AppText>
        {explainEndReason(findCommonestEndReason(counts), stage)}
      </AppText>
      {matchIds.length > 0 && (
        <TextLink
          label={`Catch up on ${formatInteger(
            matchIds.length,
          )} without a reason`}
          icon="chevron-forward"
          onPress={() => navigation.navigate('BatchUpdate', { matchIds })}
          style={styles.link}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  bar: { width: '36%' },
  count: { minWidth: SPACE.xl, textAlign: 'right' },
  link: { marginVertical: -SPACE.sm },
});
