import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Tappable } from '../../../components/Tappable';
import { RADIUS, SPACE, TONES } from '../../../constants/theme';
import {
  getScheduledFor,
  getStageReached,
} from '../../../domain/matches/match';
import { isUserTurn } from '../../../domain/matches/matchStatus';
import { getNextStage } from '../../../domain/matches/stages';
import { useColors } from '../../../hooks/useColors';
import { STAGE_LABELS } from '../../../text/stageText';

export const ADVANCE_BUTTON_WIDTH = 96;

/** Neutral while the next step is the other person's. */
export const AdvanceButton = ({ match, onPress }) => {
  const colors = useColors();
  const stageLabel = STAGE_LABELS[getNextStage(getStageReached(match))];
  const isProminent = isUserTurn(match) || getScheduledFor(match) !== null;
  const { fill, content } = isProminent ? TONES.primary : TONES.neutral;
  return (
    <Tappable
      aria-label={`Advance ${match.nickname} to ${stageLabel}`}
      hasCooldown
      onPress={onPress}
      style={[styles.button, { backgroundColor: colors[fill] }]}
    >
      <AppText variant="small" color={content} maxFontSizeMultiplier={1.4}>
        Advance to
      </AppText>
      <AppText
        variant="strong"
        color={isProminent ? content : 'text'}
        maxFontSizeMultiplier={1.4}
      >
        {stageLabel}
      </AppText>
    </Tappable>
  );
};

const styles = StyleSheet.create({
  button: {
    minWidth: ADVANCE_BUTTON_WIDTH,
    minHeight: 48,
    alignItems: 'center',
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.tile,
  },
});
