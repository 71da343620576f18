import { StyleSheet, TextInput } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Layout';
import { Tappable } from '../../../components/Tappable';
import {
  MAX_FONT_SCALE,
  RADIUS,
  SIZE,
  SPACE,
  TEXT_STYLES,
} from '../../../constants/theme';
import { useColors } from '../../../hooks/useColors';

export const SearchField = ({ value, onChange }) => {
  const colors = useColors();
  return (
    <Row gap="sm" style={[styles.field, { backgroundColor: colors.surface }]}>
      <Icon name="search" size={20} color="mutedText" />
      <TextInput
        aria-label="Search nicknames"
        placeholder="Search nicknames"
        placeholderTextColor={colors.mutedText}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        value={value}
        onChangeText={onChange}
        style={[styles.input, { color: colors.text }]}
      />
      {value !== '' && (
        <Tappable
          aria-label="Clear search"
          onPress={() => onChange('')}
          style={styles.clear}
        >
          <Icon name="close-circle" size={20} color="mutedText" />
        </Tappable>
      )}
    </Row>
  );
};

const styles = StyleSheet.create({
  field: { paddingLeft: SPACE.lg, borderRadius: RADIUS.control },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZE.touchTarget,
    padding: 0,
    fontFamily: TEXT_STYLES.body.fontFamily,
    fontSize: TEXT_STYLES.body.fontSize,
  },
  clear: { alignItems: 'center' },
});
