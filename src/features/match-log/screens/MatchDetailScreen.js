import { AppIconButton } from '../../../components/AppIconButton';
import { AppText, Heading } from '../../../components/AppText';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { Column, Row } from '../../../components/Layout';
import { Screen } from '../../../components/Screen';
import { StackHeader } from '../../../components/StackHeader';
import {
  getMatchedAt,
  getStageReached,
  isEnded,
} from '../../../domain/matches/match';
import { useSheet } from '../../../hooks/useSheet';
import {
  useMatchLogStore,
  useNow,
  useSnackbarStore,
} from '../../../store/storeHooks';
import { formatDaysAgo } from '../../../text/formatDates';
import { MatchCoachLink } from '../components/MatchCoachLink';
import { EditMatchSheet } from '../components/EditMatchSheet';
import { MatchAvatar } from '../../../components/MatchAvatar';
import { MatchHistory } from '../components/MatchHistory';
import { MatchOutcomeButtons } from '../components/MatchOutcomeButtons';
import { MatchStatusNotice } from '../components/MatchStatusNotice';
import { StageChips } from '../components/StageChips';

const describeOrigin = (match, now) =>
  [
    match.sourceApp,
    `Matched ${formatDaysAgo(getMatchedAt(match), now)}`,
    match.isInbound && 'They write first',
  ]
    .filter(Boolean)
    .join(' · ');

export const MatchDetailScreen = ({ navigation, route }) => {
  const { matches, editMatch, deleteMatch } = useMatchLogStore();
  const showMessage = useSnackbarStore(state => state.showMessage);
  const now = useNow();
  const editSheet = useSheet();
  const deleteSheet = useSheet();
  const match = matches.find(({ id }) => id === route.params.matchId);

  // The screen stays mounted for its exit transition after the match is deleted.
  if (!match) {
    return <Screen />;
  }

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
      footer={<MatchOutcomeButtons match={match} />}
    >
      <Row>
        <MatchAvatar match={match} isLarge />
        <Column isFlexible>
          <Heading variant="title">{match.nickname}</Heading>
          <AppText color="mutedText">{describeOrigin(match, now)}</AppText>
        </Column>
      </Row>
      <StageChips stageReached={getStageReached(match)} />
      <MatchStatusNotice match={match} now={now} />
      {!isEnded(match) && <MatchCoachLink match={match} />}
      <MatchHistory match={match} />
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
