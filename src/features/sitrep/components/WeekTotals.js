import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { getMissionTemplate } from '../../../domain/missions/templates';
import { formatCount, formatInteger } from '../../../text/formatNumbers';

export const WeekTotals = ({
  sitrep: { completedTemplateIds, matchedCounts },
}) => {
  const titles = completedTemplateIds.map(id => getMissionTemplate(id).title);
  return (
    <Card>
      <ListRow
        icon="flag-outline"
        title={`${formatCount(titles.length, 'mission')} done`}
        caption={titles.length > 0 ? titles.join(' · ') : null}
      />
      <ListRow
        icon="heart-outline"
        title={formatCount(matchedCounts.current, 'new match', 'new matches')}
        caption={`${formatInteger(
          matchedCounts.previous,
        )} logged for the week before`}
      />
    </Card>
  );
};
