import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../../components/Layout';
import { MatchStatusTag } from '../../../components/MatchStatusTag';
import { Tappable } from '../../../components/Tappable';
import { SPACE } from '../../../constants/theme';
import { isClosed } from '../../../domain/matches/match';
import { ADVANCE_BUTTON_WIDTH, AdvanceButton } from './AdvanceButton';
import { LogRowSummary } from './LogRowSummary';
import { PastDateChoices } from './PastDateChoices';
import { SwipeToEnd } from './SwipeToEnd';

/** The swipe's equivalent for screen readers. */
const END_ACTIONS = [{ name: 'end', label: 'Ended here' }];

export const LogRow = memo(
  ({ match, now, hasDateChoices, outcomes, onOpen }) => {
    const isOpen = !isClosed(match);
    return (
      <SwipeToEnd
        matchId={match.id}
        isEnabled={isOpen}
        onEnd={outcomes.endMatch}
      >
        <Row gap="sm" style={styles.row}>
          <Tappable
            // Android keeps the old actions when given undefined.
            accessibilityActions={isOpen ? END_ACTIONS : []}
            onAccessibilityAction={() => outcomes.endMatch(match.id)}
            onPress={() => onOpen(match.id)}
            style={styles.summary}
          >
            <LogRowSummary match={match} now={now} />
          </Tappable>
          {isOpen ? (
            <AdvanceButton
              match={match}
              onPress={() => outcomes.advanceMatch(match.id)}
            />
          ) : (
            <View style={styles.status}>
              <MatchStatusTag match={match} now={now} />
            </View>
          )}
        </Row>
        {hasDateChoices && (
          <View style={styles.choices}>
            <PastDateChoices
              match={match}
              onOutcome={outcome => outcomes.recordOutcome(match.id, outcome)}
              onMove={() => outcomes.openDateSheet(match.id)}
            />
          </View>
        )}
      </SwipeToEnd>
    );
  },
);

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACE.xl },
  summary: { flex: 1, paddingVertical: SPACE.sm },
  // As wide as the button that it replaces, so a second tap there cannot open the match.
  status: { minWidth: ADVANCE_BUTTON_WIDTH, alignItems: 'flex-end' },
  choices: { paddingHorizontal: SPACE.xl, paddingBottom: SPACE.sm },
});
