import { StyleSheet, View } from 'react-native';
import { AppText, Caption, Heading } from '../../../components/AppText';
import { BulletList } from '../../../components/BulletList';
import { Card } from '../../../components/Card';
import { Column, Row, WrappingRow } from '../../../components/Layout';
import { Tag } from '../../../components/Tag';
import {
  findLeadPhotoIndex,
  listFixTexts,
} from '../../../domain/profile-review/profileReview';
import { formatCount } from '../../../text/formatNumbers';
import { PhotoThumbnail } from './PhotoThumbnail';
import { ScoreRing } from './ScoreRing';

const BioResult = ({ review }) => {
  const fixes = listFixTexts(review, null);
  return (
    <Card gap="md">
      <Row gap="lg">
        <ScoreRing score={review.bioScore} />
        <Column isFlexible>
          <Heading>Your bio</Heading>
          <Caption>
            {review.bioScore} out of 100 ·{' '}
            {formatCount(fixes.length, 'fix', 'fixes')}
          </Caption>
        </Column>
      </Row>
      <BulletList items={fixes} icon="arrow-forward" iconColor="primaryText" />
    </Card>
  );
};

const PhotoResult = ({ review, photo, index }) => {
  const fixes = listFixTexts(review, index);
  return (
    <Row style={styles.photoRow}>
      <View style={styles.thumbnail}>
        <PhotoThumbnail photo={photo} index={index} />
      </View>
      <Column gap="xs" isFlexible>
        <WrappingRow>
          <AppText variant="subtitle">
            {review.photoScores[index]} <Caption>/ 100 for craft</Caption>
          </AppText>
          {index === findLeadPhotoIndex(review.photoScores) && (
            <Tag label="Lead with this" tone="success" />
          )}
        </WrappingRow>
        <AppText>{fixes.join('\n') || 'No fix suggested.'}</AppText>
      </Column>
    </Row>
  );
};

export const ReviewDetails = ({ review, photos }) => {
  const reviewedPhotos = photos.slice(0, review.photoScores.length);
  return (
    <>
      {review.bioScore !== null && <BioResult review={review} />}
      {Boolean(review.suggestedBio) && (
        <Card tone="accent" gap="xs">
          <AppText role="heading" variant="overline" color="accent">
            Suggested bio, in your voice
          </AppText>
          <AppText selectable>{review.suggestedBio}</AppText>
        </Card>
      )}
      {reviewedPhotos.length > 0 && <Heading>Your photos</Heading>}
      {reviewedPhotos.map((photo, index) => (
        <PhotoResult key={index} review={review} photo={photo} index={index} />
      ))}
    </>
  );
};

const styles = StyleSheet.create({
  photoRow: { alignItems: 'flex-start' },
  thumbnail: { width: 76 },
});
