import { memo, useRef } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { AppText, Caption } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import { Tappable } from '../../../components/Tappable';
import { SPACE, TEXT_STYLES } from '../../../constants/theme';
import { getMatchStatus } from '../../../domain/matches/matchStatus';
import { useColors } from '../../../hooks/useColors';
import { describeMatch } from '../../../text/describeMatch';
import { AdvanceButton } from './AdvanceButton';
import { MatchAvatar } from '../../../components/MatchAvatar';
import { MatchStatusTag } from '../../../components/MatchStatusTag';
import { StageMeter } from './StageMeter';

/** On a narrower window, or with larger text, the caption needs the avatar's width. */
const MIN_WIDTH_FOR_AVATAR = 350;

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

/** Each text is one line, so a tap never changes the row's height. */
export const LogRow = memo(({ match, now, onOpen, onAdvance, onEnd }) => {
  const colors = useColors();
  const { width, fontScale } = useWindowDimensions();
  const swipeableRef = useRef(null);
  const isSwipingRef = useRef(false);
  const status = getMatchStatus(match, now);
  const isOpen = status !== 'closed';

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
          accessibilityActions={isOpen ? END_ACTIONS : undefined}
          onAccessibilityAction={() => onEnd(match.id)}
          onPress={createPressHandler(onOpen)}
          style={styles.summary}
        >
          {width / fontScale >= MIN_WIDTH_FOR_AVATAR && (
            <MatchAvatar match={match} />
          )}
          <Column isFlexible>
            <AppText variant="button" numberOfLines={1}>
              {match.nickname}
            </AppText>
            <Caption numberOfLines={1}>{describeMatch(match, now)}</Caption>
            <Row gap="sm" style={styles.meterRow}>
              <StageMeter match={match} />
              {status === 'stale' && (
                <AppText variant="tag" color="warning" allowFontScaling={false}>
                  Quiet
                </AppText>
              )}
            </Row>
          </Column>
        </Tappable>
        {isOpen ? (
          <AdvanceButton
            match={match}
            onPress={createPressHandler(onAdvance)}
          />
        ) : (
          <MatchStatusTag match={match} now={now} />
        )}
      </Row>
    </Swipeable>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACE.xl },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingTop: SPACE.md,
    paddingBottom: SPACE.sm,
  },
  meterRow: { height: TEXT_STYLES.tag.lineHeight },
  endPanel: { width: 132, alignItems: 'center', justifyContent: 'center' },
});
