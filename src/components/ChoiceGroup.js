import { ScrollView, StyleSheet } from 'react-native';
import { ChoiceChip } from './ChoiceChip';
import { Row, WrappingRow } from './Layout';

/**
 * A single choice among `options`, each `{ value, label, isMuted? }`. With `isScrollable`
 * the chips stay on one line, which scrolls `parentPadding` past each side.
 */
export const ChoiceGroup = ({
  label,
  options,
  value,
  onChange,
  isScrollable = false,
  parentPadding = 0,
  ...chipProps
}) => {
  const Container = isScrollable ? Row : WrappingRow;
  const group = (
    <Container role="radiogroup" aria-label={label} gap="sm">
      {options.map(option => (
        <ChoiceChip
          key={option.value}
          label={option.label}
          isMuted={option.isMuted}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          {...chipProps}
        />
      ))}
    </Container>
  );
  return isScrollable ? (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={[styles.scrollView, { marginHorizontal: -parentPadding }]}
      contentContainerStyle={{ paddingHorizontal: parentPadding }}
    >
      {group}
    </ScrollView>
  ) : (
    group
  );
};

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0 },
});
