import { StyleSheet } from 'react-native';
import { RADIUS, SPACE } from '../constants/theme';
import { useColors } from '../hooks/useColors';
import { AppText } from './AppText';
import { Tappable } from './Tappable';

/** Justified chips share their line's width, at most three to a line. */
export const ChoiceChip = ({
  label,
  isSelected,
  isMuted = false,
  isJustified = false,
  ...tappableProps
}) => {
  const colors = useColors();
  const restingColor = isMuted ? colors.surface : colors.card;
  return (
    <Tappable
      role="radio"
      aria-checked={isSelected}
      aria-label={label}
      style={[
        styles.chip,
        isJustified && styles.justified,
        {
          backgroundColor: isSelected ? colors.primaryTint : restingColor,
          borderColor: isSelected ? colors.primary : colors.border,
        },
      ]}
      {...tappableProps}
    >
      <AppText variant="label" color={isSelected ? 'primaryText' : 'text'}>
        {label}
      </AppText>
    </Tappable>
  );
};

const styles = StyleSheet.create({
  chip: {
    alignItems: 'center',
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.card,
    borderWidth: 1,
  },
  justified: { flexGrow: 1, minWidth: '25%', paddingHorizontal: SPACE.sm },
});
