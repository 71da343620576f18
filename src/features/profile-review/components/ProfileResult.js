import { AppButton } from '../../../components/AppButton';
import { Screen } from '../../../components/Screen';
import { StackHeader } from '../../../components/StackHeader';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useProfileReviewStore } from '../../../store/storeHooks';
import { CraftOnlyNote } from './CraftOnlyNote';
import { ReviewDetails } from './ReviewDetails';

export const ProfileResult = ({ review }) => {
  const { draft, archiveResponse } = useProfileReviewStore();
  useAnnouncement('Your review is ready');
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
