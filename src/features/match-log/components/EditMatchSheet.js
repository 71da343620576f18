import { AppButton } from '../../../components/AppButton';
import { AppText } from '../../../components/AppText';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { Sheet } from '../../../components/Sheet';
import { matchDetailsSchema } from '../../../domain/matches/matchDetails';
import { useMatchForm } from '../hooks/useMatchForm';
import { MatchDetailsFields } from './MatchDetailsFields';

const EditMatchForm = ({ sheet, match, submitLabel, onSave }) => {
  const { form, submitForm, saveError } = useMatchForm(matchDetailsSchema, {
    nickname: match.nickname,
    sourceApp: match.sourceApp ?? '',
    isInbound: match.isInbound,
  });

  const saveAndClose = () =>
    submitForm(async details => {
      await onSave(match.id, details);
      sheet.close();
    });

  return (
    <>
      <MatchDetailsFields form={form} onSubmit={saveAndClose} />
      <ErrorNotice error={saveError} />
      <AppButton label={submitLabel} onPress={saveAndClose} />
    </>
  );
};

export const EditMatchSheet = ({ title, explanation, ...formProps }) => (
  <Sheet sheet={formProps.sheet} title={title}>
    {explanation && <AppText>{explanation}</AppText>}
    <EditMatchForm {...formProps} />
  </Sheet>
);
