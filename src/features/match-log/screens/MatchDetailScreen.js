import { useState } from 'react';
import { AppIconButton } from '../../../components/AppIconButton';
import { AppText, Heading } from '../../../components/AppText';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { DoubleTapGuard } from '../../../components/DoubleTapGuard';
import { Column, Row } from '../../../components/Layout';
import { MatchAvatar } from '../../../components/MatchAvatar';
import { Screen } from '../../../components/Screen';
import { StackHeader } from '../../../components/StackHeader';
import {
  getLatestEvent,
  getMatchedAt,
  getStageReached,
  isCounted,
} from '../../../domain/matches/match';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { useSheet } from '../../../hooks/useSheet';
import {
  useMatchLogStore,
  useNow,
  useSnackbarStore,
} from '../../../store/storeHooks';
import { formatDaysAgo } from '../../../text/formatDates';
import { joinDetails } from '../../../text/joinDetails';
import { MatchCoachLink } from '../components/MatchCoachLink';
import { EditMatchSheet } from '../components/EditMatchSheet';
import { MatchHistory } from '../components/MatchHistory';
import { MatchOutcomeButtons } from '../components/MatchOutcomeButtons';
import { MatchStatusCard } from '../components/MatchStatusCard';
import { NextStageDefinition } from '../components/NextStageDefinition';
import { StageChips } from '../components/StageChips';
import { useMatch } from '../hooks/useMatch';

const describeOrigin = (match, now) =>
  joinDetails([
    match.sourceApp,
    `Matched ${formatDaysAgo(getMatchedAt(match), now)}`,
    match.isInbound && 'They write first',
  ]);

export const MatchDetailScreen = ({ navigation, route }) => {
  const { saveOutcome, editMatch, deleteMatch } = useMatchLogStore();
  const { showMessage, showError, dismissActions } = useSnackbarStore();
  const now = useNow();
  const hasLargeText = useHasLargeText();
  const editSheet = useSheet();
  const deleteSheet = useSheet();
  const match = useMatch(route.params.matchId);
  const [dayChange, setDayChange] = useState(null);

  // The screen stays mounted for its exit transition after the match is deleted.
  if (!match) {
    return <Screen />;
  }

  const recordOutcome = outcome => {
    // The snackbar's Undo applies only until the next change.
    dismissActions();
    saveOutcome(match.id, outcome).catch(showError);
  };

  const deleteMatchAndGoBack = async () => {
    await deleteMatch(match.id);
    navigation.goBack();
    showMessage({ title: 'Match deleted' });
  };

  return (
    <Screen
      header={
        <StackHeader>
          <AppIconButton
            icon="create-outline"
            label="Rename or edit"
            onPress={editSheet.open}
          />
          <AppIconButton
            icon="trash-outline"
            label="Delete"
            onPress={deleteSheet.open}
          />
        </StackHeader>
      }
      footer={
        <MatchOutcomeButtons
          match={match}
          dayChange={dayChange}
          onOutcome={recordOutcome}
        />
      }
    >
      <Row>
        <MatchAvatar match={match} isLarge />
        <Column isFlexible>
          <Heading variant="title">{match.nickname}</Heading>
          <AppText color="mutedText">{describeOrigin(match, now)}</AppText>
        </Column>
      </Row>
      <StageChips stageReached={getStageReached(match)} />
      {hasLargeText && <NextStageDefinition match={match} />}
      <DoubleTapGuard contentKey={getLatestEvent(match).id}>
        <MatchStatusCard match={match} onOutcome={recordOutcome} />
      </DoubleTapGuard>
      {isCounted(match) && <MatchCoachLink match={match} />}
      <MatchHistory match={match} onDayChange={setDayChange} />
      <EditMatchSheet
        sheet={editSheet}
        match={match}
        title="Edit match"
        submitLabel="Save"
        onSave={editMatch}
      />
      <ConfirmSheet
        sheet={deleteSheet}
        title={`Delete ${match.nickname}?`}
        body="This removes the match and all its steps for good, and your numbers will change. If it just fizzled out, “Ended here” keeps them honest."
        confirmLabel="Delete match"
        cancelLabel="Keep it"
        onConfirm={deleteMatchAndGoBack}
      />
    </Screen>
  );
};
