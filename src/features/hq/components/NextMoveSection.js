import { StyleSheet } from 'react-native';
import { Caption, Heading } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { FirstMatchButton } from '../../../components/FirstMatchButton';
import { Column, SplitRow } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { SPACE } from '../../../constants/theme';
import { useFocusedMatches } from '../../../hooks/useFocusedMatches';
import { formatCount, formatInteger } from '../../../text/formatNumbers';
import { joinDetails } from '../../../text/joinDetails';
import { MatchOutcomeSheets } from '../../match-log/components/MatchOutcomeSheets';
import { useMatchOutcomes } from '../../match-log/hooks/useMatchOutcomes';
import { useActionableMatches } from '../hooks/useActionableMatches';
import { NextMoveRow } from './NextMoveRow';

const describeDateCounts = ({ recent, upcoming }) =>
  joinDetails([
    `4 weeks: ${formatCount(recent, 'date')}`,
    upcoming > 0 && `${formatInteger(upcoming)} coming up`,
  ]);

export const NextMoveSection = ({ dateCounts }) => {
  const matches = useFocusedMatches();
  const actionableMatches = useActionableMatches(matches);
  const outcomes = useMatchOutcomes();
  if (matches.length === 0) {
    return <FirstMatchButton variant="neutral" />;
  }
  return (
    <Column gap="xs">
      <SplitRow>
        <Heading>Today</Heading>
        <Caption>{describeDateCounts(dateCounts)}</Caption>
      </SplitRow>
      <Card style={styles.card}>
        {actionableMatches.map(match => (
          <NextMoveRow
            key={match.id}
            match={match}
            onAdvance={outcomes.advanceMatch}
          />
        ))}
        {actionableMatches.length === 0 && (
          <ListRow
            icon="checkmark"
            iconTone="success"
            title="No move to make right now"
            caption="A match shows here when it’s your turn"
          />
        )}
      </Card>
      <MatchOutcomeSheets outcomes={outcomes} />
    </Column>
  );
};

const styles = StyleSheet.create({
  card: { gap: 0, paddingHorizontal: SPACE.md, paddingVertical: SPACE.xs },
});
