import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Row, WrappingRow } from '../../../components/Layout';
import { RADIUS, SPACE, TONES } from '../../../constants/theme';
import { STAGES } from '../../../domain/matches/stages';
import { useColors } from '../../../hooks/useColors';
import { STAGE_LABELS } from '../../../text/stageText';

const getChipState = (index, reachedIndex) => {
  if (index === reachedIndex) {
    return { tone: 'solid', description: 'current stage' };
  }
  return index < reachedIndex
    ? { tone: 'primary', description: 'reached' }
    : { tone: 'neutral', description: 'not reached' };
};

export const StageChips = ({ stageReached }) => {
  const colors = useColors();
  const reachedIndex = STAGES.indexOf(stageReached);
  return (
    <WrappingRow role="list">
      {STAGES.map((stage, index) => {
        const { tone, description } = getChipState(index, reachedIndex);
        const { fill, content } = TONES[tone];
        return (
          <Row
            key={stage}
            accessible
            role="listitem"
            aria-label={`${STAGE_LABELS[stage]}, ${description}`}
            gap="xs"
            style={[styles.chip, { backgroundColor: colors[fill] }]}
          >
            {index <= reachedIndex && (
              <Icon name="checkmark" size={14} color={content} />
            )}
            <AppText variant="captionStrong" color={content}>
              {STAGE_LABELS[stage]}
            </AppText>
          </Row>
        );
      })}
    </WrappingRow>
  );
};

const styles = StyleSheet.create({
  chip: {
    flexGrow: 1,
    minWidth: '31%',
    minHeight: 38,
    justifyContent: 'center',
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.card,
  },
});
