import { useState } from 'react';
import { AppButton } from '../../../components/AppButton';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { Sheet } from '../../../components/Sheet';
import { TextLink } from '../../../components/TextLink';
import { isInboundApp } from '../../../domain/matches/matchDetails';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useMatchLogStore } from '../../../store/storeHooks';
import { useMatchForm } from '../hooks/useMatchForm';
import { AddedConfirmation } from './AddedConfirmation';
import { MatchDetailsFields } from './MatchDetailsFields';
import { MatchProgressFields } from './MatchProgressFields';

const buildEmptyValues = sourceApp => ({
  nickname: '',
  sourceApp,
  isInbound: isInboundApp(sourceApp),
  stage: 'matched',
  matchedDaysAgo: 0,
  latestStepDaysAgo: null,
});

const selectLastSourceApp = ({ matches }) =>
  matches[matches.length - 1]?.sourceApp ?? '';

export const AddMatchSheet = ({ sheet, onAdded }) => {
  const addMatch = useMatchLogStore(state => state.addMatch);
  const lastSourceApp = useMatchLogStore(selectLastSourceApp);
  const { form, submitForm, saveError } = useMatchForm(
    buildEmptyValues(lastSourceApp),
  );
  const [isExpanded, setIsExpanded] = useState(false);
  const [confirmation, setConfirmation] = useState(null);
  useAnnouncement(confirmation);

  /** Keeps the source, stage and match day, which are often the same for the next match. */
  const saveMatch = async values => {
    onAdded(await addMatch(values));
    form.reset({
      ...buildEmptyValues(values.sourceApp),
      stage: values.stage,
      matchedDaysAgo: values.matchedDaysAgo,
    });
  };

  const addAndClose = () =>
    submitForm(async values => {
      await saveMatch(values);
      sheet.close();
    });

  const addAndContinue = () =>
    submitForm(async values => {
      form.setFocus('nickname');
      await saveMatch(values);
      setConfirmation(`${values.nickname} added. Who’s next?`);
    });

  /** A half-entered match survives closing the sheet. */
  const resetUnusedForm = () => {
    setConfirmation(null);
    if (form.getValues('nickname') === '') {
      form.reset(buildEmptyValues(form.getValues('sourceApp')));
      setIsExpanded(false);
    }
  };

  return (
    <Sheet
      sheet={sheet}
      title="Add a match"
      onClose={resetUnusedForm}
      footer={
        <>
          <ErrorNotice error={saveError} />
          {confirmation && !form.formState.errors.nickname && (
            <AddedConfirmation text={confirmation} control={form.control} />
          )}
          <AppButton label="Add match" onPress={addAndClose} />
          <AppButton
            label="Add and enter another"
            variant="text"
            onPress={addAndContinue}
          />
        </>
      }
    >
      <MatchDetailsFields
        form={form}
        onSubmit={isExpanded ? undefined : addAndClose}
      />
      {isExpanded ? (
        <MatchProgressFields control={form.control} />
      ) : (
        <TextLink
          label="Already talking, or matched earlier?"
          icon="chevron-down"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Sheet>
  );
};
