import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Tappable } from '../../../components/Tappable';
import { RADIUS, SPACE } from '../../../constants/theme';
import { getStageReached } from '../../../domain/matches/match';
import { getNextStage } from '../../../domain/matches/stages';
import { useColors } from '../../../hooks/useColors';
import { STAGE_LABELS } from '../../../text/stageText';

export const AdvanceButton = ({ match, onPress }) => {
  const colors = useColors();
  const stageLabel = STAGE_LABELS[getNextStage(getStageReached(match))];
  return (
    <Tappable
      aria-label={`Advance ${match.nickname} to ${stageLabel}`}
      onPress={onPress}
      style={[styles.button, { backgroundColor: colors.primaryTint }]}
    >
      <AppText variant="small" color="primaryText" maxFontSizeMultiplier={1.4}>
        Advance to
      </AppText>
      <AppText variant="strong" color="primaryText" maxFontSizeMultiplier={1.4}>
        {stageLabel}
      </AppText>
    </Tappable>
  );
};

const styles = StyleSheet.create({
  button: {
    minWidth: 96,
    minHeight: 48,
    alignItems: 'center',
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.tile,
  },
});
