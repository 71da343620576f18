import { useNavigation } from '@react-navigation/native';
import { Caption } from '../../../components/AppText';
import { Notice } from '../../../components/Notice';
import {
  findRetestResult,
  getConfirmedLeakStage,
} from '../../../domain/diagnosis/diagnosis';
import {
  ALL_TIME,
  isAwaitingFirstLoss,
  listStageResults,
} from '../../../domain/funnel/funnel';
import { findLeakStage } from '../../../domain/funnel/stageResult';
import { formatCount } from '../../../text/formatNumbers';
import { STAGE_LABELS } from '../../../text/stageText';
import { PENDING_EXPLANATION } from '../text/signalText';
import { FunnelChart } from './FunnelChart';
import { MatchedFigures } from './MatchedFigures';
import { StageFigures } from './StageFigures';

/** Keeps a stage's figures on one line on a narrow phone, at the shape's expense. */
const MIN_FIGURES_WIDTH = 200;

const describeAllTimeLeak = leakStage =>
  leakStage
    ? `Over all time, the leak is ${STAGE_LABELS[leakStage]}.`
    : 'Over all time, no stage is a leak.';

/** The funnel of logged matches, with the notes that its figures need. */
export const LogFunnel = ({ funnel, diagnosis }) => {
  const navigation = useNavigation();
  const { windowDays } = funnel;
  const isAllTime = windowDays === ALL_TIME;
  const confirmedLeakStage = getConfirmedLeakStage(diagnosis);
  const leakStage = isAllTime
    ? findLeakStage(listStageResults(funnel))
    : confirmedLeakStage;

  const omittedDateCount = diagnosis.dateCounts.recent - funnel.met_up.observed;

  const renderStage = stage =>
    stage === 'matched' ? (
      <MatchedFigures funnel={funnel} />
    ) : (
      <StageFigures
        result={funnel[stage]}
        isLeak={stage === leakStage}
        retestResult={isAllTime ? null : findRetestResult(diagnosis, stage)}
      />
    );

  return (
    <>
      {leakStage !== confirmedLeakStage && (
        <Caption>
          {describeAllTimeLeak(leakStage)} Missions follow your recent matches.
        </Caption>
      )}
      <FunnelChart
        funnel={funnel}
        leakStage={leakStage}
        renderStage={renderStage}
        minDetailsWidth={MIN_FIGURES_WIDTH}
        onOpenStage={stage =>
          navigation.navigate('StageDetail', { stage, windowDays })
        }
      />
      {omittedDateCount > 0 && (
        <Caption>
          Met up leaves out {formatCount(omittedDateCount, 'date')} that you
          asked for over 4 weeks ago.
        </Caption>
      )}
      {funnel.inboundCount > 0 && (
        <Caption>
          Matches who write first don’t count in Opened or Replied.
        </Caption>
      )}
      {isAwaitingFirstLoss(funnel) && !confirmedLeakStage && (
        <Notice title="Early rates run high" body={PENDING_EXPLANATION} />
      )}
    </>
  );
};
