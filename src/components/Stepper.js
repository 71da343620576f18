import { useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { SIZE, TEXT_STYLES } from '../constants/theme';
import { useColors } from '../hooks/useColors';
import { AppIconButton } from './AppIconButton';
import { AppText, Caption } from './AppText';
import { FieldError } from './FieldError';
import { Column, Row } from './Layout';

/** Returns `emptyValue` for blank text, and null for text that is not a whole number. */
const parseInteger = (text, emptyValue) => {
  const digits = text.normalize('NFKC').trim();
  if (digits === '') {
    return emptyValue;
  }
  return /^\d+$/.test(digits) ? Number(digits) : null;
};

/**
 * An integer from 0 to `max`, stepped or typed. `onChange` fires on each
 * keystroke, with null while the text is invalid. A cleared field keeps the value
 * that it had before clearing. `onCommit` fires after a step, and when valid typing ends.
 */
export const Stepper = ({
  label,
  caption,
  value,
  max,
  maxMessage = `The most you can enter is ${max}.`,
  onChange,
  onCommit,
}) => {
  const colors = useColors();
  // Holds `{ text, fallbackValue, isValid }` while typing.
  const [edit, setEdit] = useState(null);
  // A new `max` clears the message.
  const [exceededMax, setExceededMax] = useState(null);
  const isValid = edit ? edit.isValid : value !== null;
  // Invalid text stays, or the next key would turn "2.5" into 25.
  const isTextRetained = edit && (!isValid || edit.text === '');
  const valueText = String(value ?? '');
  const limitMessage = exceededMax === max ? maxMessage : null;

  const stepValue = step => {
    const nextValue = (value ?? 0) + step;
    setExceededMax(nextValue > max ? max : null);
    if (nextValue <= max) {
      setEdit(null);
      onChange(nextValue);
      onCommit?.();
    }
  };

  const changeText = text => {
    // Deleting key by key passes through smaller values.
    const fallbackValue = Math.max(edit?.fallbackValue ?? 0, value ?? 0);
    const typedValue = parseInteger(text, fallbackValue);
    const isOverMax = typedValue > max;
    setExceededMax(isOverMax ? max : null);
    setEdit({ text, fallbackValue, isValid: typedValue !== null });
    onChange(isOverMax ? max : typedValue);
  };

  const finishTyping = () => {
    if (isValid) {
      setEdit(null);
      onCommit?.();
    }
  };

  return (
    <Column>
      <Row gap="xs">
        <Column isFlexible>
          <AppText variant="strong">{label}</AppText>
          <Caption>{caption}</Caption>
        </Column>
        <AppIconButton
          icon="remove"
          label={`Decrease ${label}`}
          isDisabled={!value}
          onPress={() => stepValue(-1)}
        />
        <TextInput
          aria-label={label}
          inputMode="numeric"
          returnKeyType="done"
          selectTextOnFocus
          maxFontSizeMultiplier={1.2}
          value={isTextRetained ? edit.text : valueText}
          placeholder={valueText}
          placeholderTextColor={colors.mutedText}
          onChangeText={changeText}
          onBlur={finishTyping}
          style={[styles.input, { color: colors.text }]}
        />
        <AppIconButton
          icon="add"
          label={`Increase ${label}`}
          variant="tinted"
          onPress={() => stepValue(1)}
        />
      </Row>
      <FieldError message={isValid ? limitMessage : 'Use a whole number.'} />
    </Column>
  );
};

const styles = StyleSheet.create({
  input: {
    width: SIZE.touchTarget,
    height: SIZE.touchTarget,
    padding: 0,
    fontFamily: TEXT_STYLES.heading.fontFamily,
    fontSize: TEXT_STYLES.heading.fontSize,
    fontWeight: TEXT_STYLES.heading.fontWeight,
    textAlign: 'center',
  },
});
