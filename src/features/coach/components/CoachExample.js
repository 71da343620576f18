import { AppText, Caption } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { findLeakCounts } from '../../../domain/coach/buildFunnelSummary';
import { describeCounts } from '../../../text/stageText';
import { COACH_EXAMPLES } from '../coachExamples';
import { useFunnelSummary } from '../hooks/useFunnelSummary';
import { AnswerCard } from './AnswerCard';
import { QuestionBubble } from './QuestionBubble';

/** A bundled chat and answer. Only its note is real: it gives the user's own counts. */
export const CoachExample = () => {
  const funnelSummary = useFunnelSummary();
  const leak = findLeakCounts(funnelSummary);
  const example = COACH_EXAMPLES[leak?.stage ?? 'asked_out'];
  const basis = funnelSummary.source === 'estimate' ? ', by your estimate' : '';
  const funnelNote =
    leak && `${describeCounts(leak)}${basis}. This step is your leak.`;

  return (
    <>
      <AppText role="heading" variant="overline" color="mutedText">
        {leak ? 'An example, for your leak' : 'An example'}
      </AppText>
      <Card tone="neutral" gap="xs">
        {example.chatLines.map(line => (
          <Caption key={line} color="text" selectable={false}>
            {line}
          </Caption>
        ))}
      </Card>
      <QuestionBubble question={example.question} />
      <AnswerCard exchange={{ ...example, funnelNote }} />
    </>
  );
};
