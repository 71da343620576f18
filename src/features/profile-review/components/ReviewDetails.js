import { StyleSheet, View } from 'react-native';
import { AppText, Caption, Heading } from '../../../components/AppText';
import { BulletList } from '../../../components/BulletList';
import { Card } from '../../../components/Card';
import { Column, Row, WrappingRow } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { Tag } from '../../../components/Tag';
import {
  findLeadPhotoIndex,
  hasUsablePhoto,
  listFixTexts,
} from '../../../domain/profile-review/profileReview';
import { PhotoThumbnail } from './PhotoThumbnail';
import { ScoreRing } from './ScoreRing';

const NO_FIX_TEXT = 'No specific fix for this one.';

const BioResult = ({ review }) => {
  const fixes = listFixTexts(review, null);
  return (
    <Card gap="md">
      <Row gap="lg">
        <ScoreRing score={review.bioScore} />
        <Column isFlexible>
          <Heading>Bio score</Heading>
          <Caption>Out of 100</Caption>
        </Column>
      </Row>
      {fixes.length > 0 ? (
        <BulletList
          items={fixes}
          icon="arrow-forward"
          iconColor="primaryText"
        />
      ) : (
        <AppText>{NO_FIX_TEXT}</AppText>
      )}
    </Card>
  );
};

/** The server withholds a rewrite that fails its check. */
const SuggestedBio = ({ text }) =>
  text ? (
    <Card tone="accent" gap="xs">
      <AppText role="heading" variant="overline" color="accent">
        Suggested bio, in your voice
      </AppText>
      <AppText selectable>{text}</AppText>
    </Card>
  ) : (
    <Notice
      tone="neutral"
      title="No suggested bio this time"
      body="Add a real detail or two, then review it again."
    />
  );

const PhotoResult = ({ review, index, thumbnail }) => (
  <Row style={styles.photoRow}>
    <View style={styles.thumbnail}>{thumbnail}</View>
    <Column gap="xs" isFlexible>
      <WrappingRow>
        <AppText variant="subtitle">
          {review.photoScores[index]} <Caption>/ 100 for craft</Caption>
        </AppText>
        {index === findLeadPhotoIndex(review.photoScores) && (
          <Tag label="Lead with this" tone="success" />
        )}
      </WrappingRow>
      <AppText>{listFixTexts(review, index).join('\n') || NO_FIX_TEXT}</AppText>
    </Column>
  </Row>
);

/** `Thumbnail` is the component that draws one of `photos`. */
export const ReviewDetails = ({
  review,
  photos,
  Thumbnail = PhotoThumbnail,
}) => (
  <>
    {review.bioScore !== null && (
      <>
        <BioResult review={review} />
        <SuggestedBio text={review.suggestedBio} />
      </>
    )}
    {review.photoScores.length > 0 && (
      <>
        <Heading>Photo scores</Heading>
        {!hasUsablePhoto(review.photoScores) && (
          <Notice
            tone="warning"
            icon="camera-outline"
            title="No photo to lead with yet"
            body="Take a new one: on your own, close up and in daylight."
          />
        )}
        {review.photoScores.map((_, index) => (
          <PhotoResult
            key={index}
            review={review}
            index={index}
            thumbnail={<Thumbnail photo={photos[index]} index={index} />}
          />
        ))}
      </>
    )}
  </>
);

const styles = StyleSheet.create({
  photoRow: { alignItems: 'flex-start' },
  thumbnail: { width: 76 },
});
