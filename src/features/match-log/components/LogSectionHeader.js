import { StyleSheet } from 'react-native';
import { Heading } from '../../../components/AppText';
import { SplitRow } from '../../../components/Layout';
import { TextLink } from '../../../components/TextLink';
import { SPACE } from '../../../constants/theme';
import { formatInteger } from '../../../text/formatNumbers';
import { joinDetails } from '../../../text/joinDetails';

const TITLES = {
  results: 'Found',
  added: 'Just added',
  pastDate: 'Did you meet?',
  upcomingDate: 'Dates coming up',
  userTurn: 'Your move',
  matchTurn: 'Waiting on them',
  stale: 'Gone quiet',
  closed: 'Done',
};

const COUNTED_SECTIONS = ['results', 'stale', 'closed'];

export const LogSectionHeader = ({ section, onBatchUpdate }) => {
  const { sectionName, matchCount } = section;
  const hasLink = sectionName === 'stale';
  return (
    <SplitRow style={[styles.header, !hasLink && styles.withoutLink]}>
      <Heading variant="overline" color="mutedText">
        {joinDetails([
          TITLES[sectionName],
          COUNTED_SECTIONS.includes(sectionName) && formatInteger(matchCount),
        ])}
      </Heading>
      {hasLink && <TextLink label="Catch up" onPress={onBatchUpdate} />}
    </SplitRow>
  );
};

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACE.xl },
  withoutLink: { paddingTop: SPACE.md, paddingBottom: SPACE.xs },
});
