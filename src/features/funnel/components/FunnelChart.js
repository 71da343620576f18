import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { Tappable } from '../../../components/Tappable';
import { RADIUS, SPACE } from '../../../constants/theme';
import { computeFunnelShape } from '../../../domain/funnel/computeFunnelShape';
import { STAGES } from '../../../domain/matches/stages';
import { useColors } from '../../../hooks/useColors';
import { FunnelSegment } from './FunnelSegment';

const getSegmentColor = (funnel, stage, isLeak) => {
  if (isLeak) {
    return 'primary';
  }
  const count =
    stage === 'matched' ? funnel.matchedCount : funnel[stage].eligible;
  return count > 0 ? 'accent' : 'border';
};

/**
 * The six stages as a funnel, each beside `renderStage(stage)`.
 * With `onOpenStage`, the row of each rated stage is a control.
 */
export const FunnelChart = ({
  funnel,
  leakStage,
  renderStage,
  minDetailsWidth = 0,
  onOpenStage,
}) => {
  const colors = useColors();
  const shape = computeFunnelShape(funnel);

  const renderRow = stage => {
    const isLeak = stage === leakStage;
    const isControl = Boolean(onOpenStage) && stage !== 'matched';
    const Container = isControl ? Tappable : View;
    return (
      <Container
        key={stage}
        onPress={isControl ? () => onOpenStage(stage) : undefined}
        style={[styles.row, isLeak && { backgroundColor: colors.primaryTint }]}
      >
        <FunnelSegment
          {...shape[stage]}
          color={getSegmentColor(funnel, stage, isLeak)}
        />
        <View style={[styles.details, { minWidth: minDetailsWidth }]}>
          {renderStage(stage)}
        </View>
      </Container>
    );
  };

  return <Card style={styles.card}>{STAGES.map(renderRow)}</Card>;
};

const styles = StyleSheet.create({
  card: { gap: 0, paddingHorizontal: SPACE.xs },
  row: {
    flexDirection: 'row',
    gap: SPACE.md,
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.tile,
  },
  details: {
    flex: 2,
    justifyContent: 'center',
    paddingVertical: 5,
  },
});
