import { SectionList, StyleSheet } from 'react-native';
import { Caption, Heading } from '../../../components/AppText';
import { Column } from '../../../components/Layout';
import { MatchLinkRow } from '../../../components/MatchLinkRow';
import { SPACE } from '../../../constants/theme';
import {
  sortByLatestUpdate,
  sortByScheduledDate,
} from '../../../domain/match-lists/matchQueries';
import { formatInteger } from '../../../text/formatNumbers';
import { joinDetails } from '../../../text/joinDetails';

/** One per group of `groupStageMatches`. The matches that can still advance come first. */
const SECTIONS = [
  { key: 'scheduled', title: 'Coming up', caption: 'Not in your rate yet' },
  { key: 'pending', title: 'Still in play', caption: 'Not in your rate yet' },
  {
    key: 'stale',
    title: 'Gone quiet',
    caption: 'Lost for now. A late step still counts',
  },
  { key: 'converted', title: 'Got there', caption: 'Reached this stage' },
  { key: 'ended', title: 'Ended', caption: 'Lost one step short of it' },
  { key: 'withdrawn', title: 'You passed', caption: 'Not in your rate' },
];

const buildSections = groups =>
  SECTIONS.filter(({ key }) => groups[key].length > 0).map(section => ({
    ...section,
    data:
      section.key === 'scheduled'
        ? sortByScheduledDate(groups.scheduled)
        : sortByLatestUpdate(groups[section.key]),
  }));

const renderRow = ({ item }) => <MatchLinkRow match={item} />;

const renderSectionHeader = ({ section }) => (
  <Column style={styles.sectionHeader}>
    <Heading>
      {joinDetails([section.title, formatInteger(section.data.length)])}
    </Heading>
    <Caption>{section.caption}</Caption>
  </Column>
);

/** A virtualized list of a stage's matches, under `children`. */
export const StageMatchList = ({ groups, children }) => (
  <SectionList
    sections={buildSections(groups)}
    renderItem={renderRow}
    renderSectionHeader={renderSectionHeader}
    stickySectionHeadersEnabled={false}
    initialNumToRender={20}
    ListHeaderComponent={<Column gap="md">{children}</Column>}
    contentContainerStyle={styles.content}
  />
);

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: SPACE.xl,
    paddingTop: SPACE.xs,
    paddingBottom: SPACE.xxl,
  },
  sectionHeader: { paddingTop: SPACE.lg, paddingBottom: SPACE.xs },
});
