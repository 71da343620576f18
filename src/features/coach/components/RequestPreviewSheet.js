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

const PreviewSection = ({ title, children }) => (
  <Card tone="neutral" gap="xs">
    <AppText role="heading" variant="overline" color="mutedText">
      {title}
    </AppText>
    {children}
  </Card>
);

/** Shows every field of the same `request` object that is sent. */
export const RequestPreviewSheet = ({
  sheet,
  request: { conversation, question, funnelSummary },
}) => (
  <Sheet sheet={sheet} title="What gets sent">
    <Caption>
      We send what’s below, plus proof of your subscription. Only nicknames from
      your log become [name], so remove other personal details yourself.
    </Caption>
    <PreviewSection title="Your numbers">
      <AppText variant="strong">{describeFunnelSummary(funnelSummary)}</AppText>
      <Caption color="text">
        Matched {formatInteger(funnelSummary.matchedCount)}
      </Caption>
      {funnelSummary.stages.map(counts => (
        <SplitRow key={counts.stage}>
          <Caption color="text">
            {STAGE_LABELS[counts.stage]} {formatFraction(counts)}
          </Caption>
          <Caption>Benchmark {formatPercent(counts.benchmarkRate)}</Caption>
        </SplitRow>
      ))}
      <Caption>Benchmarks are estimates.</Caption>
    </PreviewSection>
    <PreviewSection title="Conversation">
      <AppText>{conversation || 'Nothing yet.'}</AppText>
    </PreviewSection>
    <PreviewSection title="Question">
      <AppText>{question || 'Nothing yet.'}</AppText>
    </PreviewSection>
  </Sheet>
);
