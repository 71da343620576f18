import { AppText, Caption } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { SplitRow } from '../../../components/Layout';
import { Sheet } from '../../../components/Sheet';
import {
  formatFraction,
  formatInteger,
  formatPercent,
} from '../../../text/formatNumbers';
import { STAGE_LABELS } from '../../../text/stageText';
import { describeFunnelSummary } from '../describeFunnelSummary';

const END_REASON_LABELS = {
  no_response: 'no answer',
  declined: 'said no',
  cancelled: 'fell through',
  unspecified: 'without a reason',
};

const describeEndReasonCounts = counts =>
  Object.entries(counts)
    .filter(([, count]) => count > 0)
    .map(
      ([reason, count]) =>
        `${formatInteger(count)} ${END_REASON_LABELS[reason]}`,
    )
    .join(', ');

const PreviewSection = ({ title, children }) => (
  <Card tone="neutral" gap="xs">
    <AppText role="heading" variant="overline" color="mutedText">
      {title}
    </AppText>
    {children}
  </Card>
);

const FunnelSummaryPreview = ({ summary }) => (
  <PreviewSection title="Your numbers">
    <AppText variant="strong">{describeFunnelSummary(summary)}</AppText>
    <Caption color="text">
      Matched {formatInteger(summary.matchedCount)}
    </Caption>
    {summary.stages.map(counts => (
      <SplitRow key={counts.stage}>
        <Caption color="text">
          {STAGE_LABELS[counts.stage]} {formatFraction(counts)}
        </Caption>
        <Caption>Benchmark {formatPercent(counts.benchmarkRate)}</Caption>
      </SplitRow>
    ))}
    {summary.endReasonCounts && (
      <Caption color="text">
        Lost at your leak: {describeEndReasonCounts(summary.endReasonCounts)}.
      </Caption>
    )}
    <Caption>Benchmarks are estimates.</Caption>
  </PreviewSection>
);

const RequestFields = ({ session: { buildRequest, funnelSummary } }) => {
  const { conversation, question, history } = buildRequest(funnelSummary);
  return (
    <>
      <PreviewSection title="Conversation">
        <AppText>{conversation || 'Nothing yet.'}</AppText>
      </PreviewSection>
      <PreviewSection title="Question">
        <AppText>{question || 'Nothing yet.'}</AppText>
      </PreviewSection>
      {history.map((entry, index) => (
        <PreviewSection key={index} title="Earlier question and answer">
          <AppText variant="strong">{entry.question}</AppText>
          <AppText selectable={false}>{entry.answer}</AppText>
        </PreviewSection>
      ))}
      <FunnelSummaryPreview summary={funnelSummary} />
    </>
  );
};

/** Shows every field of the next request, after any `children`. */
export const RequestPreviewSheet = ({ sheet, session, children }) => (
  <Sheet sheet={sheet} title="What gets sent">
    <Caption>
      We send what’s below, plus proof of your subscription. We can’t spot every
      name, address or workplace, so remove any that you still see.
    </Caption>
    {children}
    <RequestFields session={session} />
  </Sheet>
);
