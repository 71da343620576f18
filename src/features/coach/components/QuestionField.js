import { memo } from 'react';
import { ChoiceGroup } from '../../../components/ChoiceGroup';
import { TextField } from '../../../components/TextField';
import { hasVisibleText } from '../../../domain/common/text';
import { useNow } from '../../../store/storeHooks';
import { UPDATE_QUESTION } from '../answerText';
import { describeFunnelSummary } from '../describeFunnelSummary';
import { listSuggestedQuestions } from '../listSuggestedQuestions';
import { FunnelNote } from './FunnelNote';

/** The question, between its suggestions and the numbers that go with it. */
export const QuestionField = memo(
  ({ match, funnelSummary, hasAnswers, updateThread, ...fieldProps }) => {
    const { value: question, readOnly } = fieldProps;
    const now = useNow();
    const suggestions = [
      ...(hasAnswers ? [UPDATE_QUESTION] : []),
      ...listSuggestedQuestions({ match, funnelSummary, now }),
    ];
    // A suggestion must not overwrite a typed question.
    const hasTypedQuestion =
      hasVisibleText(question) && !suggestions.includes(question);
    const setQuestion = text => updateThread({ question: text });
    const summaryText = describeFunnelSummary(funnelSummary);

    return (
      <>
        <ChoiceGroup
          label="Suggested questions"
          options={suggestions.map(value => ({ value, label: value }))}
          value={question}
          isDisabled={readOnly || hasTypedQuestion}
          onChange={setQuestion}
        />
        <TextField
          label="Your question"
          placeholder="Pick one above, or ask your own"
          lineCount={2}
          onChangeText={setQuestion}
          {...fieldProps}
        />
        <FunnelNote
          text={
            funnelSummary.source === 'none'
              ? summaryText
              : `Coaching with your numbers. ${summaryText}`
          }
        />
      </>
    );
  },
);
