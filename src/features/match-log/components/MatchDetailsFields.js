import { useController } from 'react-hook-form';
import { SwitchRow } from '../../../components/SwitchRow';
import { TextField } from '../../../components/TextField';
import {
  MAX_LABEL_LENGTH,
  countLabelLength,
} from '../../../domain/matchDetails';
import { SourceAppField } from './SourceAppField';

export const MatchDetailsFields = ({
  control,
  onSubmit,
  onSelectSourceApp,
}) => {
  const nickname = useController({ control, name: 'nickname' });
  const isInbound = useController({ control, name: 'isInbound' });
  return (
    <>
      <TextField
        ref={nickname.field.ref}
        label="Nickname"
        autoFocus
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
      <SourceAppField control={control} onSelect={onSelectSourceApp} />
      <SwitchRow
        title="They write first"
        caption="Won’t count for or against your openers"
        isOn={isInbound.field.value}
        onChange={isInbound.field.onChange}
      />
    </>
  );
};
