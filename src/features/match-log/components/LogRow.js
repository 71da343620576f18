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

const RowControls = ({ match, now, isSwiping, outcomes, onOpen }) => {
  // The release that ends a swipe must not also count as a tap.
  const createPressHandler = action => () => {
    if (!isSwiping) {
      action(match.id);
    }
  };

  return (
    <Row gap="sm" style={styles.row}>
      <Tappable
        // Android keeps the old actions when given undefined.
        accessibilityActions={isClosed(match) ? [] : END_ACTIONS}
        onAccessibilityAction={() => outcomes.endMatch(match.id)}
        onPress={createPressHandler(onOpen)}
        style={styles.summary}
      >
        <LogRowSummary match={match} now={now} />
      </Tappable>
      {isClosed(match) ? (
        <View style={styles.status}>
          <MatchStatusTag match={match} now={now} />
        </View>
      ) : (
        <AdvanceButton
          match={match}
          onPress={createPressHandler(outcomes.advanceMatch)}
        />
      )}
    </Row>
  );
};

export const LogRow = memo(({ hasDateChoices, ...controlProps }) => {
  const { match, outcomes } = controlProps;
  return (
    <>
      <SwipeToEnd
        matchId={match.id}
        isEnabled={!isClosed(match)}
        onEnd={outcomes.endMatch}
      >
        {isSwiping => <RowControls isSwiping={isSwiping} {...controlProps} />}
      </SwipeToEnd>
      {hasDateChoices && (
        <View style={styles.choices}>
          <PastDateChoices
            match={match}
            onOutcome={outcome => outcomes.recordOutcome(match.id, outcome)}
            onMove={() => outcomes.openDateSheet(match.id)}
          />
        </View>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACE.xl },
  summary: { flex: 1, paddingVertical: SPACE.sm },
  // As wide as the button that it replaces, so a second tap there cannot open the match.
  status: { minWidth: ADVANCE_BUTTON_WIDTH, alignItems: 'flex-end' },
  choices: { paddingHorizontal: SPACE.xl, paddingBottom: SPACE.sm },
});
