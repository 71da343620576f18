import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../../constants/theme';
import { useColors } from '../../../hooks/useColors';
import { formatInteger } from '../../../text/formatNumbers';
import { STEP_TOTALS } from '../../../text/stepTotalText';
import { ChartLabel } from './ChartLabel';

const ROW_HEIGHT = 64;
const MAX_BAR_HEIGHT = 26;
const BAR_WIDTH = 24;

/** One column of the totals chart: a bar in each row, scaled to that row's entry in `maxCounts`. */
export const StepBars = ({ stepCounts, maxCounts, isLogged }) => {
  const colors = useColors();
  return STEP_TOTALS.map(({ stage }) => {
    const count = stepCounts[stage];
    const bar = {
      height: (MAX_BAR_HEIGHT * count) / Math.max(1, maxCounts[stage]),
      backgroundColor: stage === 'met_up' ? colors.success : colors.accent,
    };
    return (
      <View key={stage} style={[styles.cell, { borderColor: colors.border }]}>
        <ChartLabel color={count > 0 ? 'text' : 'mutedText'}>
          {isLogged ? formatInteger(count) : '–'}
        </ChartLabel>
        <View style={[styles.bar, bar]} />
      </View>
    );
  });
};

/** Names each row of `StepBars`, in the space above its bars. */
export const StepRowLabels = () => (
  <View aria-hidden style={styles.labels}>
    {STEP_TOTALS.map(({ stage, label }) => (
      <ChartLabel
        key={stage}
        color="mutedText"
        isCentered={false}
        style={styles.label}
      >
        {label}
      </ChartLabel>
    ))}
  </View>
);

const styles = StyleSheet.create({
  cell: {
    height: ROW_HEIGHT,
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderBottomWidth: 1,
  },
  bar: { width: BAR_WIDTH, borderTopLeftRadius: 5, borderTopRightRadius: 5 },
  labels: { position: 'absolute', pointerEvents: 'none' },
  label: { height: ROW_HEIGHT, paddingTop: SPACE.xs },
});
