import { useEffect, useState } from 'react';
import { AppButton } from '../../../components/AppButton';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { FieldError } from '../../../components/FieldError';
import { Sheet } from '../../../components/Sheet';
import { TextLink } from '../../../components/TextLink';
import {
  getInboundDefault,
  newMatchSchema,
} from '../../../domain/matches/matchDetails';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useMatchLogStore } from '../../../store/storeHooks';
import { useMatchForm } from '../hooks/useMatchForm';
import { AddedConfirmation } from './AddedConfirmation';
import { MatchDetailsFields } from './MatchDetailsFields';
import { MatchProgressFields } from './MatchProgressFields';

/** Starts from the source app of `previousMatch`, which is undefined in an empty log. */
const buildEmptyValues = previousMatch => {
  const sourceApp = previousMatch?.sourceApp ?? '';
  return {
    nickname: '',
    sourceApp,
    isInbound: getInboundDefault(sourceApp, [previousMatch]),
    stage: 'matched',
    matchedDaysAgo: 0,
    hasOwnStepDay: false,
    latestStepDaysAgo: 0,
  };
};

const selectLastMatch = ({ matches }) => matches[matches.length - 1];

export const AddMatchSheet = ({ sheet, onAdded }) => {
  const addMatch = useMatchLogStore(state => state.addMatch);
  const lastMatch = useMatchLogStore(selectLastMatch);
  const { form, submitForm, resetForm, saveError } = useMatchForm(
    newMatchSchema,
    buildEmptyValues(lastMatch),
  );
  const { errors } = form.formState;
  const dayError = errors.matchedDaysAgo ?? errors.latestStepDaysAgo;
  const [isExpanded, setIsExpanded] = useState(false);
  const [confirmation, setConfirmation] = useState(null);
  useAnnouncement(confirmation);

  // Another screen's sheet can add a match too.
  useEffect(() => {
    if (form.getValues('nickname') === '') {
      const { sourceApp, isInbound } = buildEmptyValues(lastMatch);
      form.setValue('sourceApp', sourceApp);
      form.setValue('isInbound', isInbound);
    }
  }, [form, lastMatch]);

  /** Keeps the source, stage and match day, which are often the same for the next match. */
  const saveMatch = async values => {
    onAdded(await addMatch(values));
    resetForm({
      ...buildEmptyValues(values),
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

  /** A half-entered match survives closing the sheet, and its errors do not. */
  const resetOnClose = () => {
    const values = form.getValues();
    const hasDraft = values.nickname !== '';
    resetForm(hasDraft ? values : buildEmptyValues(values));
    setIsExpanded(wasExpanded => hasDraft && wasExpanded);
    setConfirmation(null);
  };

  return (
    <Sheet
      sheet={sheet}
      title="Add a match"
      onClose={resetOnClose}
      footer={
        <>
          <ErrorNotice error={saveError} />
          <FieldError message={dayError?.message} />
          {confirmation && !errors.nickname && !dayError && (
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
