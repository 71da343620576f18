import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
} from 'react-native-reanimated';
import { AppText, Caption, Heading } from '../../../components/AppText';
import { BrandCard } from '../../../components/BrandCard';
import { Icon } from '../../../components/Icon';
import { Column } from '../../../components/Layout';
import { RADIUS, SPACE } from '../../../constants/theme';
import { isSmallSample } from '../../../domain/sitreps/stageDeltas';
import { useColors } from '../../../hooks/useColors';
import { formatFraction } from '../../../text/formatNumbers';
import { STAGE_LABELS } from '../../../text/stageText';

/** Lets the screen's own transition finish first. */
const START_DELAY_MS = 200;

/** Reanimated skips the spring when Reduce Motion is on. */
export const Celebration = ({ delta }) => {
  const colors = useColors();
  const scale = useSharedValue(0.3);
  const badgeStyle = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }],
  }));

  useEffect(() => {
    scale.set(
      withDelay(
        START_DELAY_MS,
        withSpring(1, { duration: 600, dampingRatio: 0.4 }),
      ),
    );
  }, [scale]);

  return (
    <BrandCard style={styles.card}>
      <Animated.View
        style={[styles.badge, { backgroundColor: colors.onBrand }, badgeStyle]}
      >
        <Icon name="trending-up" size={26} color="brandText" />
      </Animated.View>
      <Column isFlexible>
        <AppText variant="overline" color="onBrand">
          Stage improved
        </AppText>
        <Heading variant="subtitle" color="onBrand">
          {STAGE_LABELS[delta.stage]}: {formatFraction(delta.current)}
        </Heading>
        <Caption color="onBrand">
          Up from {formatFraction(delta.previous)}.
          {isSmallSample(delta) && ' On so few, it is an early sign.'}
        </Caption>
      </Column>
    </BrandCard>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  badge: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
});
