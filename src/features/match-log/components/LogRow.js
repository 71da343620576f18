import { memo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import { MatchStatusTag } from '../../../components/MatchStatusTag';
import { Tappable } from '../../../components/Tappable';
import { SPACE } from '../../../constants/theme';
import { isClosed } from '../../../domain/matches/match';
import { useColors } from '../../../hooks/useColors';
import { ADVANCE_BUTTON_WIDTH, AdvanceButton } from './AdvanceButton';
import { LogRowSummary } from './LogRowSummary';
import { PastDateChoices } from './PastDateChoices';

const SWIPE_THRESHOLD = 100;

/** Leaves the screen's edge to Android's Back gesture. */
const SWIPE_HIT_SLOP = { right: -SPACE.xxxl };

/** The swipe's equivalent for screen readers. */
const END_ACTIONS = [{ name: 'end', label: 'Ended here' }];

const EndPanel = () => {
  const colors = useColors();
  return (
    <Column
      aria-hidden
      style={[styles.endPanel, { backgroundColor: colors.primaryFill }]}
    >
      <Icon name="stop-circle-outline" color="onBrand" />
      <AppText variant="captionStrong" color="onBrand">
        Ended here
      </AppText>
    </Column>
  );
};

const renderEndPanel = () => <EndPanel />;

export const LogRow = memo(
  ({ match, now, hasDateChoices, outcomes, onOpen }) => {
    const colors = useColors();
    const swipeableRef = useRef(null);
    const isSwipingRef = useRef(false);
    const isOpen = !isClosed(match);
    const onEnd = outcomes.endMatch;

    // The release that ends a swipe must not also count as a tap.
    const createPressHandler = action => () => {
      if (!isSwipingRef.current) {
        action(match.id);
      }
    };

    return (
      <Swipeable
        ref={swipeableRef}
        enabled={isOpen}
        hitSlop={SWIPE_HIT_SLOP}
        rightThreshold={SWIPE_THRESHOLD}
        overshootRight={false}
        renderRightActions={renderEndPanel}
        onSwipeableOpenStartDrag={() => (isSwipingRef.current = true)}
        onSwipeableWillOpen={() => onEnd(match.id)}
        onSwipeableOpen={() => swipeableRef.current?.close()}
        onSwipeableClose={() => (isSwipingRef.current = false)}
      >
        <Row
          gap="sm"
          style={[styles.row, { backgroundColor: colors.background }]}
        >
          <Tappable
            accessibilityActions={isOpen ? END_ACTIONS : []}
            onAccessibilityAction={() => onEnd(match.id)}
            onPress={createPressHandler(onOpen)}
            style={styles.summary}
          >
            <LogRowSummary match={match} now={now} />
          </Tappable>
          {isOpen ? (
            <AdvanceButton
              match={match}
              onPress={createPressHandler(outcomes.advanceMatch)}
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
      </Swipeable>
    );
  },
);

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACE.xl },
  summary: { flex: 1, paddingVertical: SPACE.sm },
  // As wide as the button that it replaces, so a second tap there cannot open the match.
  status: { minWidth: ADVANCE_BUTTON_WIDTH, alignItems: 'flex-end' },
  choices: { paddingHorizontal: SPACE.xl, paddingBottom: SPACE.sm },
  endPanel: { width: 132, alignItems: 'center', justifyContent: 'center' },
});
