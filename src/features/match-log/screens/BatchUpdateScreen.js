import { useCallback, useRef } from 'react';
import { AppButton } from '../../../components/AppButton';
import { AppText, Heading } from '../../../components/AppText';
import { CardList } from '../../../components/CardList';
import { DoubleTapGuard } from '../../../components/DoubleTapGuard';
import { EmptyState } from '../../../components/EmptyState';
import { Column } from '../../../components/Layout';
import { Screen } from '../../../components/Screen';
import { StackHeader } from '../../../components/StackHeader';
import { listReviewedMatches } from '../../../domain/match-lists/batchUpdate';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useSheet } from '../../../hooks/useSheet';
import { useNow, useSnackbarStore } from '../../../store/storeHooks';
import { formatMatchCount } from '../../../text/formatNumbers';
import { BatchNextPage } from '../components/BatchNextPage';
import { BatchUpdateCard } from '../components/BatchUpdateCard';
import { DateSheet } from '../components/DateSheet';
import { useBatchQueue } from '../hooks/useBatchQueue';
import { useBatchUpdates } from '../hooks/useBatchUpdates';
import { useReviewRecording } from '../hooks/useReviewRecording';
import { useUndoSnackbar } from '../hooks/useUndoSnackbar';

const Introduction = () => (
  <Column>
    <Heading variant="subtitle">Where do these stand?</Heading>
    <AppText color="mutedText">
      One tap each. Skip any that haven’t changed.
    </AppText>
  </Column>
);

const NoMatches = () => (
  <EmptyState
    icon="checkmark-done-outline"
    title="You’re all caught up"
    body="No match is waiting for an update."
  />
);

export const BatchUpdateScreen = ({ navigation, route }) => {
  const now = useNow();
  const offerUndo = useUndoSnackbar();
  const showError = useSnackbarStore(state => state.showError);
  const { matches, nextPage } = useBatchQueue(route.params?.matchIds);
  const { entries, replaceUpdate } = useBatchUpdates(matches);
  const recordReview = useReviewRecording();
  const dateSheet = useSheet();
  const dateHandlerRef = useRef(null);

  const requestDate = useCallback(
    onOutcome => {
      dateHandlerRef.current = onOutcome;
      dateSheet.open();
    },
    [dateSheet],
  );

  const completion = useAsyncAction(async () => {
    await recordReview(listReviewedMatches(entries, now), {
      hasCompletedBatchUpdate: true,
    });
    navigation.goBack();
    const changes = entries.flatMap(entry => entry.update?.change ?? []);
    if (changes.length > 0) {
      offerUndo(changes, {
        title: `${formatMatchCount(changes.length)} updated`,
      });
    }
  }, showError);

  return (
    <Screen
      header={<StackHeader title="Catch up" />}
      isScrollable={false}
      footer={
        <DoubleTapGuard>
          <AppButton label="Done" onPress={completion.runAction} />
        </DoubleTapGuard>
      }
    >
      <CardList
        data={entries}
        keyExtractor={entry => entry.match.id}
        renderItem={({ item }) => (
          <BatchUpdateCard
            match={item.match}
            update={item.update}
            onReplace={replaceUpdate}
            onRequestDate={requestDate}
          />
        )}
        initialNumToRender={5}
        windowSize={5}
        ListHeaderComponent={entries.length > 0 ? Introduction : null}
        ListEmptyComponent={NoMatches}
        ListFooterComponent={<BatchNextPage page={nextPage} />}
      />
      <DateSheet
        sheet={dateSheet}
        onOutcome={outcome => dateHandlerRef.current(outcome)}
      />
    </Screen>
  );
};
