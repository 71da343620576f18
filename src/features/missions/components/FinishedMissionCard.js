import { AppText, Caption } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Column, SplitRow } from '../../../components/Layout';
import { Tag } from '../../../components/Tag';
import { getMissionTemplate } from '../../../domain/missions/templates';
import { formatDate } from '../../../text/formatDates';
import { MissionResult } from './MissionResult';

export const FinishedMissionCard = ({ mission }) => (
  <Card>
    <Column>
      <SplitRow>
        <AppText variant="strong">
          {getMissionTemplate(mission.templateId).title}
        </AppText>
        {mission.status === 'completed' ? (
          <Tag label="Completed" tone="success" />
        ) : (
          <Tag label="Abandoned" />
        )}
      </SplitRow>
      <Caption>Began {formatDate(mission.startedAt)}</Caption>
    </Column>
    <MissionResult mission={mission} />
  </Card>
);
