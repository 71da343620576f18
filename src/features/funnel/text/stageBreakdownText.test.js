import { buildMatch } from '../../../../test/support/builders';
import { getPreviousStage } from '../../../domain/funnel/attempts';
import { listEndReasons } from '../../../domain/matches/endReasons';
import { RATED_STAGES } from '../../../domain/matches/stages';
import { explainEndReason } from './stageBreakdownText';

const LOSS_CASES = RATED_STAGES.flatMap(stage =>
  listEndReasons(buildMatch({ stage: getPreviousStage(stage) }))
    .filter(reason => !['withdrawn', 'spam'].includes(reason))
    .map(reason => [reason, stage]),
);

test.each(LOSS_CASES)('explains %s at %s in one sentence', (reason, stage) => {
  expect(explainEndReason(reason, stage)).toMatch(/^[^.]+\.$/);
});
