import { useState } from 'react';
import { Caption } from '../../../components/AppText';
import { FormScreen } from '../../../components/FormScreen';
import { StackHeader } from '../../../components/StackHeader';
import { TextField } from '../../../components/TextField';
import {
  MAX_BIO_LENGTH,
  buildProfileRequest,
  findProfileViolation,
} from '../../../domain/profile-review/profileReview';
import { countCodePoints } from '../../../domain/common/text';
import { useProfileReviewStore } from '../../../store/storeHooks';
import { describeExcessLength } from '../../../text/describeExcessLength';
import { AiSubmitFooter } from '../../ai-request/components/AiSubmitFooter';
import { PreviousResultLink } from './PreviousResultLink';
import { CraftOnlyNote } from './CraftOnlyNote';
import { PhotoPicker } from './PhotoPicker';
import { ReviewDetails } from './ReviewDetails';

export const ProfileForm = () => {
  const profileReview = useProfileReviewStore();
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const { draft, setBio, isPending, previousResult } = profileReview;
  const request = buildProfileRequest(draft);
  const violation = findProfileViolation(request);
  const bioLength = countCodePoints(request.bio);
  const messages = {
    blank: wasSubmitted ? 'Add your bio, a photo, or both.' : null,
    too_long: describeExcessLength(bioLength, MAX_BIO_LENGTH),
  };

  const validateRequest = () => {
    setWasSubmitted(true);
    return violation === null;
  };

  return (
    <FormScreen
      header={<StackHeader title="Profile review" />}
      footer={
        <AiSubmitFooter
          slice={profileReview}
          request={request}
          validateRequest={validateRequest}
          label="Review my profile"
          pendingLabel="Reviewing…"
          tooLargeHint="Shorten your bio or remove a photo, then try again."
        />
      }
    >
      {previousResult && (
        <PreviousResultLink>
          <ReviewDetails
            review={previousResult.response}
            photos={previousResult.draft.photos}
          />
        </PreviousResultLink>
      )}
      <TextField
        label="Your bio"
        placeholder="Paste your bio and prompts. A bio alone, or photos alone, is enough."
        lineCount={5}
        length={bioLength}
        lengthLimit={MAX_BIO_LENGTH}
        errorMessage={messages[violation]}
        readOnly={isPending}
        value={draft.bio}
        onChangeText={setBio}
      />
      <PhotoPicker />
      <CraftOnlyNote />
      <Caption>
        We shrink photos and remove their location first. Everything is
        processed, then discarded.
      </Caption>
    </FormScreen>
  );
};
