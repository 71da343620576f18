import { ChoiceGroup } from '../../../components/ChoiceGroup';
import { TextField } from '../../../components/TextField';
import { hasVisibleText } from '../../../domain/common/text';
import { useNow } from '../../../store/storeHooks';
import { listSuggestedQuestions } from '../listSuggestedQuestions';

export const QuestionField = ({ session, ...fieldProps }) => {
  const { match, thread, request, isPending, updateThread } = session;
  const now = useNow();
  const suggestions = listSuggestedQuestions({
    match,
    funnelSummary: request.funnelSummary,
    now,
  });
  // A suggestion must not overwrite a typed question.
  const hasTypedQuestion =
    hasVisibleText(thread.question) && !suggestions.includes(thread.question);
  const setQuestion = question => updateThread({ question });

  return (
    <>
      <ChoiceGroup
        label="Suggested questions"
        options={suggestions.map(value => ({ value, label: value }))}
        value={thread.question}
        isDisabled={isPending || hasTypedQuestion}
        onChange={setQuestion}
      />
      <TextField
        label="Your question"
        placeholder="Pick one above, or ask your own"
        lineCount={2}
        onChangeText={setQuestion}
        {...fieldProps}
      />
    </>
  );
};
