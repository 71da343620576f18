import { StyleSheet } from 'react-native';
import { RADIUS, SPACE } from '../constants/theme';
import { useColors } from '../hooks/useColors';
import { AppText } from './AppText';
import { Tappable } from './Tappable';

export const ChoiceChip = ({ label, isSelected, ...tappableProps }) => {
  const colors = useColors();
  return (
    <Tappable
      role="radio"
      aria-checked={isSelected}
      aria-label={label}
      style={[
        styles.chip,
        {
          backgroundColor: isSelected ? colors.primaryTint : colors.card,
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
});
