import { useProfileReviewStore } from '../../../store/storeHooks';
import { AiFeatureGate } from '../../ai-request/components/AiFeatureGate';
import { ExampleReview } from '../components/ExampleReview';
import { ProfileForm } from '../components/ProfileForm';
import { ProfileResult } from '../components/ProfileResult';

const FEATURE = {
  name: 'Profile review',
  icon: 'images-outline',
  headline: 'What your friends won’t tell you',
  summary:
    'A blunt score for your bio and each photo, with fixes you can make today.',
  points: [
    'Add your bio, up to six photos, or both.',
    'See which photo to lead with, and your bio rewritten in your own voice.',
    'Photos are judged on lighting, framing and what they signal. Never on looks.',
  ],
};

export const ProfileReviewScreen = () => {
  const review = useProfileReviewStore(state => state.response);
  const hasDraft = useProfileReviewStore(
    ({ draft }) => draft.bio !== '' || draft.photos.length > 0,
  );
  return (
    <AiFeatureGate
      feature={FEATURE}
      preview={<ExampleReview />}
      hasDraft={hasDraft}
    >
      {review ? <ProfileResult review={review} /> : <ProfileForm />}
    </AiFeatureGate>
  );
};
