import { StyleSheet } from 'react-native';
import { RADIUS, SPACE } from '../constants/theme';
import { useColors } from '../hooks/useColors';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Tappable } from './Tappable';

/** Each option is `{ value, label, isLocked }`. */
export const SegmentedControl = ({ label, options, value, onChange }) => {
  const colors = useColors();
  const selectedStyle = {
    backgroundColor: colors.background,
    borderColor: colors.border,
  };
  return (
    <Row
      role="radiogroup"
      aria-label={label}
      gap="xs"
      style={[styles.track, { backgroundColor: colors.surface }]}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Tappable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            aria-label={option.isLocked ? `${option.label}, Pro` : option.label}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              { borderColor: colors.transparent },
              isSelected && selectedStyle,
            ]}
          >
            {option.isLocked && (
              <Icon name="lock-closed" size={14} color="mutedText" />
            )}
            <AppText variant="label" color={isSelected ? 'text' : 'mutedText'}>
              {option.label}
            </AppText>
          </Tappable>
        );
      })}
    </Row>
  );
};

const styles = StyleSheet.create({
  track: { padding: 2, borderRadius: RADIUS.control },
  segment: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    borderRadius: RADIUS.tile,
    borderWidth: 1,
  },
});
