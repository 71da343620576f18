import { ScrollView, StyleSheet } from 'react-native';
import { SPACE } from '../constants/theme';
import { ChoiceChip } from './ChoiceChip';
import { Row, WrappingRow } from './Layout';

/**
 * A single choice among `options`, each `{ value, label }`. With `isScrollable`
 * the chips stay on one line, which scrolls to the screen's edges.
 */
export const ChoiceGroup = ({
  label,
  options,
  value,
  onChange,
  isDisabled = false,
  isScrollable = false,
}) => {
  const Container = isScrollable ? Row : WrappingRow;
  const group = (
    <Container role="radiogroup" aria-label={label} gap="sm">
      {options.map(option => (
        <ChoiceChip
          key={option.value}
          label={option.label}
          isSelected={option.value === value}
          isDisabled={isDisabled}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Container>
  );
  return isScrollable ? (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.scrollContent}
    >
      {group}
    </ScrollView>
  ) : (
    group
  );
};

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginHorizontal: -SPACE.xl },
  scrollContent: { paddingHorizontal: SPACE.xl },
});
