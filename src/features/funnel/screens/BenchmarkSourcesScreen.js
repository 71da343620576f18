import { AppText, Caption, Heading } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { SplitRow } from '../../../components/Layout';
import { Screen } from '../../../components/Screen';
import { StackHeader } from '../../../components/StackHeader';
import { Tag } from '../../../components/Tag';
import { BENCHMARK_PERCENTS } from '../../../domain/funnel/benchmarks';
import { RATED_STAGES } from '../../../domain/matches/stages';
import { STAGE_DEFINITIONS, STAGE_LABELS } from '../../../text/stageText';

const TARGET = { label: 'A target', tone: 'accent' };
const MEASURED = { label: 'From a large study', tone: 'success' };
const LOW_CONFIDENCE = { label: 'Low confidence', tone: 'warning' };

const SOURCES = {
  opened: {
    confidence: TARGET,
    note: 'The 4,524 men who chose to share their data with SwipeStats wrote to 89% of their matches. Many men write to far fewer.',
  },
  replied: {
    confidence: MEASURED,
    note: 'Zhang and Yasseri (2016) studied about 2 million conversations. About half of first messages were answered.',
  },
  sustained: {
    confidence: LOW_CONFIDENCE,
    note: 'Worked out from the conversation lengths that SwipeStats reports.',
  },
  asked_out: {
    confidence: TARGET,
    note: 'We know of no study that measures this, so it is a rate to aim for.',
  },
  met_up: {
    confidence: LOW_CONFIDENCE,
    note: 'Worked out from a few personal funnels that people have published.',
  },
};

export const BenchmarkSourcesScreen = () => (
  <Screen header={<StackHeader title="Benchmark sources" />}>
    <AppText color="mutedText">
      Every benchmark is a researched estimate. Your city, age and app will
      differ, so use them to decide where to look, not to grade yourself.
    </AppText>
    {RATED_STAGES.map(stage => (
      <Card key={stage} gap="xs">
        <SplitRow>
          <Heading>
            {STAGE_LABELS[stage]} {BENCHMARK_PERCENTS[stage]}%
          </Heading>
          <Tag {...SOURCES[stage].confidence} />
        </SplitRow>
        <Caption>{STAGE_DEFINITIONS[stage]}</Caption>
        <AppText>{SOURCES[stage].note}</AppText>
      </Card>
    ))}
  </Screen>
);
