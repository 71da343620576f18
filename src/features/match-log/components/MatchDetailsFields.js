import { useEffect } from 'react';
import { useController } from 'react-hook-form';
import { SwitchRow } from '../../../components/SwitchRow';
import { TextField } from '../../../components/TextField';
import {
  MAX_LABEL_LENGTH,
  countLabelLength,
  getInboundDefault,
  isInboundApp,
} from '../../../domain/matches/matchDetails';
import { useMatchLogStore } from '../../../store/storeHooks';
import { SourceAppField } from './SourceAppField';

/** `autoFocus` runs before an Android modal has window focus, and opens no keyboard. */
const FOCUS_DELAY_MS = 100;

export const MatchDetailsFields = ({ form, onSubmit }) => {
  const { control, setFocus } = form;
  const matches = useMatchLogStore(state => state.matches);
  const nickname = useController({ control, name: 'nickname' });
  const isInbound = useController({ control, name: 'isInbound' });

  useEffect(() => {
    const timeoutId = setTimeout(() => setFocus('nickname'), FOCUS_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [setFocus]);

  const applyInboundDefault = (sourceApp, previousSourceApp) => {
    if (isInboundApp(sourceApp) !== isInboundApp(previousSourceApp)) {
      isInbound.field.onChange(getInboundDefault(sourceApp, matches));
    }
  };

  return (
    <>
      <TextField
        ref={nickname.field.ref}
        label="Nickname"
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        value={nickname.field.value}
        onChangeText={nickname.field.onChange}
        onSubmitEditing={onSubmit}
        length={countLabelLength(nickname.field.value)}
        lengthLimit={MAX_LABEL_LENGTH}
        errorMessage={nickname.fieldState.error?.message}
      />
      <SourceAppField control={control} onChange={applyInboundDefault} />
      <SwitchRow
        title="They write first"
        caption="Won’t count for or against your openers"
        isOn={isInbound.field.value}
        onChange={isInbound.field.onChange}
      />
    </>
  );
};
