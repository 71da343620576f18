import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
} from 'react-native-reanimated';
import { AppText, Heading } from '../../../components/AppText';
import { BrandCard } from '../../../components/BrandCard';
import { Icon } from '../../../components/Icon';
import { RADIUS, SPACE } from '../../../constants/theme';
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
        <Icon name="trending-up" size={32} color="brandText" />
      </Animated.View>
      <AppText variant="overline" color="onBrand">
        Stage improved
      </AppText>
      <Heading variant="title" color="onBrand" isCentered>
        {STAGE_LABELS[delta.stage]}: {formatFraction(delta.current)}
      </Heading>
      <AppText color="onBrand" isCentered>
        Up from {formatFraction(delta.previous)} · No confirmed leak
      </AppText>
    </BrandCard>
  );
};

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingVertical: SPACE.xxl },
  badge: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACE.sm,
    borderRadius: RADIUS.full,
  },
});
