import { useState } from 'react';
import { StyleSheet, TextInput, View, useWindowDimensions } from 'react-native';
import {
  MAX_FONT_SCALE,
  RADIUS,
  SIZE,
  SPACE,
  TEXT_STYLES,
} from '../constants/theme';
import { useColors } from '../hooks/useColors';
import { formatInteger } from '../text/formatNumbers';
import { Caption } from './AppText';
import { FieldError } from './FieldError';
import { Column, WrappingRow } from './Layout';

/**
 * Shows `length` of `lengthLimit` and leaves validation to the caller, because
 * the native `maxLength` counts UTF-16 units and silently cuts pasted text.
 * A multiline field shows `actions` beside its counter.
 */
export const TextField = ({
  label,
  length,
  lengthLimit,
  errorMessage,
  lineCount = 1,
  actions,
  ...inputProps
}) => {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const isMultiline = lineCount > 1;
  const validBorderColor = isFocused ? colors.accent : colors.border;
  const borderColor = errorMessage ? colors.primary : validBorderColor;
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const height = lineCount * TEXT_STYLES.body.lineHeight * fontScale;
  return (
    <Column gap="xs" style={styles.field}>
      <View
        style={[
          styles.box,
          !isMultiline && styles.singleLineBox,
          { borderColor },
        ]}
      >
        <Caption
          aria-hidden
          maxFontSizeMultiplier={1.3}
          style={[styles.label, { backgroundColor: colors.background }]}
        >
          {label}
        </Caption>
        <TextInput
          aria-label={label}
          multiline={isMultiline}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.mutedText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[
            styles.input,
            isMultiline
              ? [styles.multilineInput, { height }]
              : styles.singleLineInput,
            { color: colors.text },
          ]}
          {...inputProps}
        />
        {lengthLimit && (
          <WrappingRow style={isMultiline && !actions && styles.counterRow}>
            {actions}
            <Caption
              color={length > lengthLimit ? 'primaryText' : 'mutedText'}
              style={styles.counter}
            >
              {formatInteger(length)}/{formatInteger(lengthLimit)}
            </Caption>
          </WrappingRow>
        )}
      </View>
      <FieldError message={errorMessage} />
    </Column>
  );
};

const styles = StyleSheet.create({
  field: { paddingTop: SPACE.sm },
  box: {
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
  singleLineBox: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  label: {
    position: 'absolute',
    top: -10,
    left: SPACE.md,
    paddingHorizontal: SPACE.xs,
  },
  input: {
    padding: 0,
    fontFamily: TEXT_STYLES.body.fontFamily,
    fontSize: TEXT_STYLES.body.fontSize,
  },
  singleLineInput: { flex: 1, minWidth: 0, minHeight: SIZE.button },
  multilineInput: {
    marginTop: SPACE.lg,
    lineHeight: TEXT_STYLES.body.lineHeight,
    textAlignVertical: 'top',
  },
  counterRow: { paddingBottom: SPACE.sm },
  counter: { marginLeft: 'auto' },
});
