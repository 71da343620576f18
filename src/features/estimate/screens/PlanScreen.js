import { useState } from 'react';
import { Heading } from '../../../components/AppText';
import { DoubleTapGuard } from '../../../components/DoubleTapGuard';
import { Screen } from '../../../components/Screen';
import { StackHeader } from '../../../components/StackHeader';
import { diagnoseCounts } from '../../../domain/diagnosis/diagnoseCounts';
import { selectPlanTemplates } from '../../../domain/missions/missionSelection';
import { useMissionStore } from '../../../store/storeHooks';
import { DiagnosisCard } from '../../funnel/components/DiagnosisCard';
import { EstimateFunnel } from '../components/EstimateFunnel';
import { PlanActions } from '../components/PlanActions';
import { PlanMissions } from '../components/PlanMissions';

export const PlanScreen = ({ route }) => {
  const { counts } = route.params;
  // A snapshot, so that starting the first mission does not change the plan on screen.
  const [missions] = useState(useMissionStore(state => state.missions));
  const diagnosis = diagnoseCounts(counts);
  const templates = selectPlanTemplates(diagnosis.focusStage, missions);

  return (
    <Screen
      hasGradient
      header={<StackHeader title="Your plan" />}
      footer={
        <DoubleTapGuard gap="sm">
          <PlanActions
            counts={counts}
            templates={templates}
            missions={missions}
          />
        </DoubleTapGuard>
      }
    >
      <DiagnosisCard diagnosis={diagnosis} />
      <EstimateFunnel counts={counts} diagnosis={diagnosis} />
      <Heading>
        {diagnosis.leakStage
          ? 'Three missions to fix it'
          : 'Three missions to start with'}
      </Heading>
      <PlanMissions templates={templates} />
    </Screen>
  );
};
