import { useMemo, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { SPACE } from '../../../constants/theme';
import { useColors } from '../../../hooks/useColors';

const PANEL_WIDTH = 132;
const END_DISTANCE = 100;
const ACTIVATION_DISTANCE = 10;
const RETURN_ANIMATION = { toValue: 0, duration: 200, useNativeDriver: false };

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

/**
 * Calls `onEnd(matchId)` after a swipe to the left. `children` is a function of `isSwiping`.
 * The library's `Swipeable` mounts two gestures, their worklets and its panel for every row,
 * which slows a long list.
 */
export const SwipeToEnd = ({ matchId, isEnabled, onEnd, children }) => {
  const [translateX] = useState(() => new Animated.Value(0));
  const [isSwiping, setIsSwiping] = useState(false);

  const gesture = useMemo(() => {
    const updateTranslation = ({ translationX }) =>
      translateX.setValue(Math.max(-PANEL_WIDTH, Math.min(0, translationX)));

    const finishSwipe = ({ translationX }, isReleased) => {
      if (isReleased && translationX <= -END_DISTANCE) {
        onEnd(matchId);
      }
      Animated.timing(translateX, RETURN_ANIMATION).start(() =>
        setIsSwiping(false),
      );
    };

    return Gesture.Pan()
      .runOnJS(true)
      .enabled(isEnabled)
      .hitSlop(HIT_SLOP)
      .activeOffsetX(-ACTIVATION_DISTANCE)
      .onStart(() => setIsSwiping(true))
      .onUpdate(updateTranslation)
      .onEnd(finishSwipe);
  }, [matchId, isEnabled, onEnd, translateX]);

  return (
    <GestureDetector gesture={gesture}>
      <View>
        <Animated.View style={{ transform: [{ translateX }] }}>
          {children(isSwiping)}
          {isSwiping && <EndPanel />}
        </Animated.View>
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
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
