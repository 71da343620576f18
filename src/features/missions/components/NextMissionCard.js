import { useState } from 'react';
import { AppButton } from '../../../components/AppButton';
import { Caption } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { describeTemplate } from '../../../text/describeTemplate';
import { useNextTemplate } from '../hooks/useNextTemplate';
import { useStartMission } from '../hooks/useStartMission';
import { MissionHeader } from './MissionHeader';
import { TemplateSteps } from './TemplateSteps';

export const NextMissionCard = ({ stage }) => {
  const template = useNextTemplate(stage);
  const startMission = useStartMission();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Card>
      <MissionHeader
        title={template.title}
        caption="Up next"
        isExpanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      <Caption>{describeTemplate(template)}</Caption>
      {isExpanded && <TemplateSteps template={template} />}
      <AppButton
        label="Deploy mission"
        isCompact
        onPress={() => startMission(template)}
      />
    </Card>
  );
};
