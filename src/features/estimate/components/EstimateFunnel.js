import { AppText } from '../../../components/AppText';
import { SplitRow } from '../../../components/Layout';
import { VerdictTag } from '../../../components/VerdictTag';
import { STAGES } from '../../../domain/matches/stages';
import { STAGE_LABELS } from '../../../text/stageText';
import { FunnelChart } from '../../funnel/components/FunnelChart';

export const EstimateFunnel = ({ counts, diagnosis }) => {
  const { funnel, leakStage } = diagnosis;

  const renderStage = stage => (
    <SplitRow>
      <AppText variant="strong">
        {STAGE_LABELS[stage]} {counts[STAGES.indexOf(stage)]}
      </AppText>
      {stage === leakStage && <VerdictTag verdict="candidate" isChosenLeak />}
    </SplitRow>
  );

  return (
    <FunnelChart
      funnel={funnel}
      leakStage={leakStage}
      renderStage={renderStage}
    />
  );
};
