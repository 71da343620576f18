import { AppButton } from '../../../components/AppButton';
import { ChoiceGroup } from '../../../components/ChoiceGroup';
import { TextField } from '../../../components/TextField';
import {
  COACH_FIELD_LIMITS,
  findFieldViolation,
} from '../../../domain/coach/coachRequest';
import { countCodePoints } from '../../../domain/common/text';
import { useCoachStore } from '../../../store/storeHooks';
import { describeExcessLength } from '../../../text/describeExcessLength';
import { formatInteger } from '../../../text/formatNumbers';

const BLANK_MESSAGES = {
  conversation: 'Paste or type the conversation first.',
  question: 'Type a question, or pick one below.',
};

/** Lengths are those of `request`, in which nicknames are already replaced. */
export const CoachFields = ({
  request,
  redactor,
  suggestedQuestions,
  wasSubmitted,
  inputRefs,
}) => {
  const { draft, updateDraft, isPending } = useCoachStore();
  // A suggestion must not overwrite a typed question.
  const hasTypedQuestion =
    request.question !== '' && !suggestedQuestions.includes(draft.question);

  const getFieldProps = field => {
    const length = countCodePoints(request[field]);
    const lengthLimit = COACH_FIELD_LIMITS[field];
    const messages = {
      blank: wasSubmitted ? BLANK_MESSAGES[field] : null,
      too_long: describeExcessLength(length, lengthLimit),
    };
    return {
      ref: inputRefs[field],
      length,
      lengthLimit,
      errorMessage: messages[findFieldViolation(request, field)],
      readOnly: isPending,
      value: draft[field],
      onChangeText: text => updateDraft({ [field]: text }),
    };
  };

  const keepNewestText = () =>
    updateDraft({
      conversation: redactor.truncateStart(
        draft.conversation,
        COACH_FIELD_LIMITS.conversation,
      ),
    });

  return (
    <>
      <TextField
        label="The conversation"
        placeholder="Paste or type it, marking who said what. No chat yet? Describe their profile."
        lineCount={6}
        {...getFieldProps('conversation')}
      />
      {findFieldViolation(request, 'conversation') === 'too_long' && (
        <AppButton
          label={`Keep the newest ${formatInteger(
            COACH_FIELD_LIMITS.conversation,
          )} characters`}
          variant="tinted"
          isCompact
          onPress={keepNewestText}
        />
      )}
      <TextField
        label="Your question"
        placeholder="What do you want to work out?"
        lineCount={2}
        {...getFieldProps('question')}
      />
      <ChoiceGroup
        label="Suggested questions"
        options={suggestedQuestions.map(question => ({
          value: question,
          label: question,
        }))}
        value={draft.question}
        isDisabled={isPending || hasTypedQuestion}
        onChange={question => updateDraft({ question })}
      />
    </>
  );
};
