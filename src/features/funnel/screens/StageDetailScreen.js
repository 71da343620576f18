import { useMemo } from 'react';
import { SectionList, StyleSheet } from 'react-native';
import { Caption, Heading } from '../../../components/AppText';
import { Column } from '../../../components/Layout';
import { Screen } from '../../../components/Screen';
import { StackHeader } from '../../../components/StackHeader';
import { SPACE } from '../../../constants/theme';
import {
  computeFunnel,
  listWindowAttempts,
} from '../../../domain/funnel/funnel';
import { isEnded } from '../../../domain/matches/match';
import { sortByLatestUpdate } from '../../../domain/match-lists/matchQueries';
import { STALE_AFTER_DAYS } from '../../../domain/matches/matchStatus';
import { useFocusedMatches } from '../../../hooks/useFocusedMatches';
import { useNow } from '../../../store/storeHooks';
import { formatInteger } from '../../../text/formatNumbers';
import { STAGE_LABELS } from '../../../text/stageText';
import { MatchLinkRow } from '../../../components/MatchLinkRow';
import { StageExplanation } from '../components/StageExplanation';

const OUTCOME_SECTIONS = [
  { key: 'pending', title: 'Still in play', caption: 'Not in your rate yet' },
  { key: 'converted', title: 'Got there', caption: 'Reached this stage' },
  {
    key: 'stale',
    title: 'Lost: gone quiet',
    caption: `No step for over ${STALE_AFTER_DAYS} days. A late one still counts`,
  },
  {
    key: 'ended',
    title: 'Lost: ended',
    caption: 'Ended one step short of this stage',
  },
];

const getSectionKey = ({ outcome, match }) => {
  if (outcome !== 'lost') {
    return outcome;
  }
  return isEnded(match) ? 'ended' : 'stale';
};

const buildSections = (attempts, stage) =>
  OUTCOME_SECTIONS.map(section => ({
    ...section,
    data: sortByLatestUpdate(
      attempts
        .filter(
          attempt =>
            attempt.stage === stage && getSectionKey(attempt) === section.key,
        )
        .map(attempt => attempt.match),
    ),
  })).filter(section => section.data.length > 0);

const renderRow = ({ item }) => <MatchLinkRow match={item} />;

const renderSectionHeader = ({ section }) => (
  <Column style={styles.sectionHeader}>
    <Heading>
      {section.title} · {formatInteger(section.data.length)}
    </Heading>
    <Caption>{section.caption}</Caption>
  </Column>
);

export const StageDetailScreen = ({ route }) => {
  const { stage, windowDays } = route.params;
  const matches = useFocusedMatches();
  const now = useNow();
  const { funnel, sections } = useMemo(
    () => ({
      funnel: computeFunnel(matches, { now, windowDays }),
      sections: buildSections(
        listWindowAttempts(matches, { now, windowDays }),
        stage,
      ),
    }),
    [matches, now, stage, windowDays],
  );
  return (
    <Screen
      header={<StackHeader title={STAGE_LABELS[stage]} />}
      isScrollable={false}
    >
      <SectionList
        sections={sections}
        renderItem={renderRow}
        renderSectionHeader={renderSectionHeader}
        stickySectionHeadersEnabled={false}
        initialNumToRender={16}
        ListHeaderComponent={<StageExplanation stage={stage} funnel={funnel} />}
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: SPACE.xl,
    paddingTop: SPACE.xs,
    paddingBottom: SPACE.xxl,
  },
  sectionHeader: { paddingTop: SPACE.lg, paddingBottom: SPACE.xs },
});
