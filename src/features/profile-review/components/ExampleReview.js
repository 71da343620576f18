import { AppText, Caption, Heading } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { EXAMPLE_PROFILE } from '../exampleProfile';
import { ExamplePhoto } from './ExamplePhoto';
import { ReviewDetails } from './ReviewDetails';

export const ExampleReview = () => {
  const { bio, photos, review } = EXAMPLE_PROFILE;
  return (
    <>
      <Heading variant="overline" color="mutedText">
        An example review
      </Heading>
      <Card tone="neutral">
        <Caption color="text">
          <AppText variant="captionStrong">Bio:</AppText> {bio}
        </Caption>
      </Card>
      <ReviewDetails review={review} photos={photos} Thumbnail={ExamplePhoto} />
    </>
  );
};
