import { useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { SIZE, TEXT_STYLES } from '../constants/theme';
import { useColors } from '../hooks/useColors';
import { AppIconButton } from './AppIconButton';
import { AppText, Caption } from './AppText';
import { FieldError } from './FieldError';
import { Column, Row } from './Layout';

/**
 * An integer from 0 to `max`, stepped or typed. `onChange` fires on each
 * keystroke; `onCommit` fires after a step, and when typing ends.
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
  // Keeps the `max` that it was raised for, so a new limit clears the message.
  const [lastRejection, setRejection] = useState(null);
  const rejection = lastRejection?.max === max ? lastRejection : null;
  const rejectionMessage = rejection?.text
    ? `Use a whole number. Until then, this counts as ${value}.`
    : maxMessage;

  const changeValue = nextValue => {
    setRejection(nextValue > max ? { max } : null);
    onChange(Math.min(nextValue, max));
  };

  const stepValue = step => {
    changeValue(value + step);
    onCommit?.();
  };

  const changeText = text => {
    const digits = text.normalize('NFKC').trim();
    if (/^\d*$/.test(digits)) {
      changeValue(Number(digits));
    } else {
      // The text stays, or the next key would turn "2.5" into 25.
      setRejection({ max, text });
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
          isDisabled={value === 0}
          onPress={() => stepValue(-1)}
        />
        <TextInput
          aria-label={label}
          inputMode="numeric"
          returnKeyType="done"
          selectTextOnFocus
          maxFontSizeMultiplier={1.2}
          value={rejection?.text ?? String(value)}
          onChangeText={changeText}
          onBlur={onCommit}
          style={[styles.input, { color: colors.text }]}
        />
        <AppIconButton
          icon="add"
          label={`Increase ${label}`}
          variant="tinted"
          onPress={() => stepValue(1)}
        />
      </Row>
      <FieldError message={rejection && rejectionMessage} />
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
