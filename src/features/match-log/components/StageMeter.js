import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../../constants/theme';
import { getStageReached, isEnded } from '../../../domain/matches/match';
import { STAGES } from '../../../domain/matches/stages';
import { useColors } from '../../../hooks/useColors';

/** One segment per stage. Decorative: the row's caption names the stage. */
export const StageMeter = ({ match }) => {
  const colors = useColors();
  const reachedIndex = STAGES.indexOf(getStageReached(match));
  const reachedColor = isEnded(match) ? colors.control : colors.accent;
  return (
    <View aria-hidden style={styles.meter}>
      {STAGES.map((stage, index) => (
        <View
          key={stage}
          style={[
            styles.segment,
            {
              backgroundColor:
                index <= reachedIndex ? reachedColor : colors.border,
            },
          ]}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  meter: { flexDirection: 'row', flexShrink: 1, gap: 3, width: 124 },
  segment: { flex: 1, height: 4, borderRadius: RADIUS.full },
});
