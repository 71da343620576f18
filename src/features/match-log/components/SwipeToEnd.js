import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { SPACE } from '../../../constants/theme';
import { useColors } from '../../../hooks/useColors';

const PANEL_WIDTH = 132;
const END_DISTANCE = 100;
const ACTIVATION_DISTANCE = 10;

/** Leaves the screen's edge to Android's Back gesture. */
const HIT_SLOP = { right: -SPACE.xxxl };

const EndPanel = () => {
  const colors = useColors();
  return (
    <View
      aria-hidden
      style={[styles.panel, { backgroundColor: colors.primaryFill }]}
    >
      <Icon name="stop-circle-outline" color="onBrand" />
      <AppText variant="captionStrong" color="onBrand" isCentered>
        Ended here
      </AppText>
    </View>
  );
};

/** Calls `onEnd(matchId)` after a swipe to the left. The library's `Swipeable` mounts more gestures, and its panel, for every row. */
export const SwipeToEnd = ({ matchId, isEnabled, onEnd, children }) => {
  const offset = useSharedValue(0);
  const [isSwiping, setIsSwiping] = useState(false);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.value }],
  }));

  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .enabled(isEnabled)
        .hitSlop(HIT_SLOP)
        .activeOffsetX(-ACTIVATION_DISTANCE)
        .onStart(() => scheduleOnRN(setIsSwiping, true))
        .onUpdate(({ translationX }) => {
          offset.value = clamp(translationX, -PANEL_WIDTH, 0);
        })
        .onEnd((_, isReleased) => {
          if (isReleased && offset.value <= -END_DISTANCE) {
            scheduleOnRN(onEnd, matchId);
          }
          offset.value = withTiming(0, undefined, () =>
            scheduleOnRN(setIsSwiping, false),
          );
        }),
    [matchId, isEnabled, onEnd, offset],
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <Animated.View style={[animatedStyle, isSwiping && styles.swiping]}>
        {children}
        {isSwiping && <EndPanel />}
      </Animated.View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  // The release that ends a swipe must not also count as a tap.
  swiping: { pointerEvents: 'box-only' },
  panel: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: '100%',
    width: PANEL_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
