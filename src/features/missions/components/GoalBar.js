import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { SplitRow } from '../../../components/Layout';
import { RADIUS } from '../../../constants/theme';
import { useColors } from '../../../hooks/useColors';
import { formatPercent } from '../../../text/formatNumbers';
import { describeGoalProgress } from '../goalText';

export const GoalBar = ({ goalProgress }) => {
  const colors = useColors();
  const { loggedCount, targetCount, isReached } = goalProgress;
  const fill = {
    width: formatPercent(Math.min(1, loggedCount / targetCount)),
    backgroundColor: isReached ? colors.success : colors.accent,
  };
  return (
    <SplitRow gap="md">
      <View
        aria-hidden
        style={[styles.bar, styles.track, { backgroundColor: colors.border }]}
      >
        <View style={[styles.bar, fill]} />
      </View>
      <AppText variant="captionStrong" color={isReached ? 'success' : 'text'}>
        {describeGoalProgress(goalProgress)}
      </AppText>
    </SplitRow>
  );
};

const styles = StyleSheet.create({
  bar: { height: 10, borderRadius: RADIUS.full },
  track: { flexGrow: 1, flexBasis: 48 },
});
