import { AppText, Caption, Heading } from '../../../components/AppText';
import { BulletList } from '../../../components/BulletList';
import { Card } from '../../../components/Card';
import { CountTiles } from '../../../components/CountTiles';
import { Column } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { getMissionTemplate } from '../../../domain/missions/templates';
import {
  findHeadlineDelta,
  groupStageDeltas,
  listCelebratedDeltas,
} from '../../../domain/sitreps/stageDeltas';
import { useNow } from '../../../store/storeHooks';
import { formatWeekRange } from '../../../text/formatDates';
import { joinDetails } from '../../../text/joinDetails';
import { listStepTotals } from '../../../text/stepTotalText';
import { describeFormerLeak } from '../describeFormerLeak';
import { interpretSitrep } from '../interpretSitrep';
import { getLeakSubheading, getSitrepHeadline } from '../sitrepText';
import { Celebration } from './Celebration';
import { SitrepLeakCard } from './SitrepLeakCard';
import { StageDeltaTable } from './StageDeltaTable';

const listTiles = ({ stepCounts, completedMissions }) => [
  ...listStepTotals(stepCounts),
  { count: completedMissions.length, singular: 'mission', plural: 'missions' },
];

const CompletedMissions = ({ missions }) =>
  missions.length > 0 && (
    <>
      <Heading>Missions done</Heading>
      <Card>
        <BulletList
          items={missions.map(
            ({ templateId }) => getMissionTemplate(templateId).title,
          )}
        />
      </Card>
    </>
  );

export const SitrepReport = ({ sitrep }) => {
  const now = useNow();
  const { week, leak, formerLeak } = sitrep;
  const headlineDelta = findHeadlineDelta(sitrep);
  const { changed, unchanged } = groupStageDeltas(sitrep);
  return (
    <>
      <Column>
        <AppText variant="overline" color="mutedText">
          {joinDetails([
            formatWeekRange(week, now),
            !leak && 'No confirmed leak',
          ])}
        </AppText>
        <Heading variant="title">{getSitrepHeadline(sitrep)}</Heading>
      </Column>
      {leak && (
        <SitrepLeakCard
          leak={leak}
          week={week}
          title={getLeakSubheading(sitrep)}
        />
      )}
      <CountTiles tiles={listTiles(sitrep)} />
      {headlineDelta && <Celebration delta={headlineDelta} />}
      {formerLeak && <Notice {...describeFormerLeak(sitrep)} />}
      <AppText>{interpretSitrep(sitrep)}</AppText>
      <StageDeltaTable
        title="What moved"
        deltas={changed}
        celebratedDeltas={listCelebratedDeltas(sitrep)}
      />
      <StageDeltaTable title="What did not move" deltas={unchanged} />
      {changed.length + unchanged.length > 0 && (
        <Caption>
          A match counts in the week that it moved on, ended or went quiet.
        </Caption>
      )}
      <CompletedMissions missions={sitrep.completedMissions} />
    </>
  );
};
