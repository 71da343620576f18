import { AppText } from '../../../components/AppText';
import { BenchmarkComparison } from '../../../components/BenchmarkComparison';
import { Card } from '../../../components/Card';
import { evaluateStage } from '../../../domain/funnel/stageResult';
import { formatMonthDay } from '../../../text/formatDates';
import { describeCounts } from '../../../text/stageText';

export const SitrepLeakCard = ({ leak, week, title }) => (
  <Card tone="primary">
    {title && <AppText variant="strong">{title}</AppText>}
    <AppText>
      {describeCounts(leak)} in the {leak.windowDays} days to{' '}
      {formatMonthDay(week.end - 1)}.
    </AppText>
    <BenchmarkComparison
      result={evaluateStage(leak.stage, leak)}
      variant="leak"
    />
  </Card>
);
