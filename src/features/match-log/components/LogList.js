import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { Caption } from '../../../components/AppText';
import { Column } from '../../../components/Layout';
import { SNACKBAR_CLEARANCE } from '../../../components/Snackbar';
import { SPACE } from '../../../constants/theme';
import { filterByStatus } from '../../../domain/match-lists/matchQueries';
import { useListLayout } from '../../../hooks/useListLayout';
import { useNow } from '../../../store/storeHooks';
import { LogReminderPrompt } from '../../notifications/components/LogReminderPrompt';
import { buildLogItems } from '../buildLogItems';
import { LogRow } from './LogRow';
import { LogSectionHeader } from './LogSectionHeader';
import { StaleMatchesNotice } from './StaleMatchesNotice';

const isRow = item => item.matchIndex !== undefined;

const SwipeHint = () => (
  <Caption isCentered style={styles.hint}>
    Swipe a match left when it ends.
  </Caption>
);

export const LogList = ({ matches, filter, outcomes, emptyState }) => {
  const navigation = useNavigation();
  const now = useNow();
  const items = useListLayout(() => buildLogItems(matches, filter, now), {
    matchCount: matches.length,
    filter,
  });
  const listRef = useRef(null);

  useScrollToTop(listRef);

  const openMatch = useCallback(
    matchId => navigation.navigate('MatchDetail', { matchId }),
    [navigation],
  );

  const openBatchUpdate = () =>
    navigation.navigate('BatchUpdate', {
      matchIds: filterByStatus(matches, 'stale', now).map(match => match.id),
    });

  const renderItem = ({ item }) =>
    isRow(item) ? (
      <LogRow
        match={matches[item.matchIndex]}
        now={now}
        hasDateChoices={item.sectionName === 'pastDate'}
        outcomes={outcomes}
        onOpen={openMatch}
      />
    ) : (
      <LogSectionHeader section={item} onBatchUpdate={openBatchUpdate} />
    );

  const isShowingAllStale =
    filter.status === 'stale' && filter.query === '' && items.length > 0;

  return (
    <FlatList
      // A new list starts at the top, and renders only its first rows.
      key={JSON.stringify(filter)}
      ref={listRef}
      data={items}
      renderItem={renderItem}
      windowSize={5}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={
        <Column gap="sm">
          <LogReminderPrompt />
          {isShowingAllStale && (
            <StaleMatchesNotice
              matches={items
                .filter(isRow)
                .map(item => matches[item.matchIndex])}
            />
          )}
        </Column>
      }
      ListHeaderComponentStyle={styles.header}
      ListFooterComponent={items.length > 0 ? SwipeHint : null}
      ListEmptyComponent={emptyState}
      contentContainerStyle={styles.content}
    />
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: SNACKBAR_CLEARANCE },
  header: { paddingHorizontal: SPACE.xl },
  hint: { padding: SPACE.xl },
});
