import { useState } from 'react';
import { AppButton } from '../../../components/AppButton';
import { Caption } from '../../../components/AppText';
import { ChoiceGroup } from '../../../components/ChoiceGroup';
import { SplitRow } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { StackHeader } from '../../../components/StackHeader';
import { listMissionTemplates } from '../../../domain/missions/templates';
import { findActiveMission } from '../../../domain/missions/missions';
import { STAGES } from '../../../domain/matches/stages';
import { useMissionStore } from '../../../store/storeHooks';
import { describeErrorCode } from '../../../text/describeError';
import { joinDetails } from '../../../text/joinDetails';
import { STAGE_LABELS, STAGE_OPTIONS } from '../../../text/stageText';
import { QuotaTag } from '../components/QuotaTag';
import { TemplateCard } from '../components/TemplateCard';
import { useStartMission } from '../hooks/useStartMission';

const findAvailableStage = (missions, focusStage) =>
  [focusStage, ...STAGES].find(stage => !findActiveMission(missions, stage)) ??
  focusStage;

const buildOverline = (template, missions) => {
  const requirement = template.needsLiveChat
    ? 'With your matches'
    : 'Starts without a chat';
  const wasCompleted = missions.some(
    ({ templateId, status }) =>
      templateId === template.id && status === 'completed',
  );
  return joinDetails([requirement, wasCompleted && 'Done before']);
};

export const MissionLibraryScreen = ({ route }) => {
  const { focusStage } = route.params;
  const missions = useMissionStore(state => state.missions);
  const startMission = useStartMission();
  const [stage, setStage] = useState(findAvailableStage(missions, focusStage));
  const isAvailable = !findActiveMission(missions, stage);

  return (
    <Screen header={<StackHeader title="Missions" />}>
      <ChoiceGroup
        label="Stage"
        options={STAGE_OPTIONS}
        value={stage}
        onChange={setStage}
      />
      <SplitRow>
        <Caption>Your focus is {STAGE_LABELS[focusStage]}</Caption>
        <QuotaTag />
      </SplitRow>
      {!isAvailable && <Notice {...describeErrorCode('stage_has_mission')} />}
      {listMissionTemplates(stage).map(template => (
        <TemplateCard
          key={template.id}
          template={template}
          overline={buildOverline(template, missions)}
        >
          {isAvailable && (
            <AppButton
              label="Deploy"
              aria-label={`Deploy ${template.title}`}
              variant="tinted"
              isCompact
              onPress={() => startMission(template)}
            />
          )}
        </TemplateCard>
      ))}
    </Screen>
  );
};
