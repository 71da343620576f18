import { AppButton } from '../../../components/AppButton';
import { Screen } from '../../../components/Screen';
import { StackHeader } from '../../../components/StackHeader';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useProfileReviewStore } from '../../../store/storeHooks';
import { CraftOnlyNote } from './CraftOnlyNote';
import { ReviewDetails } from './ReviewDetails';

const buildAnnouncement = ({ bioScore, photoScores }) =>
  [
    'Your review is ready.',
    ...(bioScore === null ? [] : [`Bio: ${bioScore} out of 100.`]),
    ...photoScores.map(
      (score, index) => `Photo ${index + 1}: ${score} out of 100.`,
    ),
  ].join(' ');

export const ProfileResult = ({ review }) => {
  const { draft, archiveResponse } = useProfileReviewStore();
  useAnnouncement(buildAnnouncement(review));
  return (
    <Screen
      header={<StackHeader title="Profile review" />}
      footer={
        <AppButton
          label="Edit and review again"
          variant="tinted"
          onPress={archiveResponse}
        />
      }
    >
      <ReviewDetails review={review} photos={draft.photos} />
      <CraftOnlyNote />
    </Screen>
  );
};
