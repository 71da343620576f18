import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText, Caption, Heading } from '../../../components/AppText';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { Icon } from '../../../components/Icon';
import { IconTile } from '../../../components/IconTile';
import { SplitRow } from '../../../components/Layout';
import { Tappable } from '../../../components/Tappable';
import { RADIUS, SPACE } from '../../../constants/theme';
import { MAX_PHOTO_COUNT } from '../../../domain/profile-review/profileReview';
import { useColors } from '../../../hooks/useColors';
import { useProfileReviewStore } from '../../../store/storeHooks';
import { usePhotoPicking } from '../hooks/usePhotoPicking';
import { PHOTO_ASPECT_RATIO, PhotoThumbnail } from './PhotoThumbnail';

export const PhotoPicker = () => {
  const colors = useColors();
  const { draft, removePhoto, isPending } = useProfileReviewStore();
  const picking = usePhotoPicking();
  return (
    <>
      <SplitRow>
        <Heading>Your photos</Heading>
        <Caption>
          {draft.photos.length} of {MAX_PHOTO_COUNT}
        </Caption>
      </SplitRow>
      <ErrorNotice error={picking.error} />
      <View style={styles.grid}>
        {draft.photos.map((photo, index) => (
          <View key={index} style={styles.cell}>
            <PhotoThumbnail photo={photo} index={index} />
            <Tappable
              aria-label={`Remove photo ${index + 1}`}
              isDisabled={isPending}
              onPress={() => removePhoto(photo)}
              style={styles.remove}
            >
              <IconTile icon="close" tone="plain" size={28} />
            </Tappable>
          </View>
        ))}
        {draft.photos.length < MAX_PHOTO_COUNT && (
          <View style={styles.cell}>
            <Tappable
              aria-label="Add photos"
              aria-busy={picking.isPending}
              isDisabled={isPending}
              onPress={picking.runAction}
              style={[
                styles.add,
                {
                  backgroundColor: colors.primaryTint,
                  borderColor: colors.primary,
                },
              ]}
            >
              {picking.isPending ? (
                <ActivityIndicator aria-hidden color={colors.primary} />
              ) : (
                <Icon name="add" size={26} color="primaryText" />
              )}
              <AppText
                variant="captionStrong"
                color="primaryText"
                isCentered
                maxFontSizeMultiplier={1.4}
              >
                Add photos
              </AppText>
            </Tappable>
          </View>
        )}
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACE.xs },
  cell: { width: '33.33%', padding: SPACE.xs },
  remove: { position: 'absolute', top: 2, right: 2, alignItems: 'center' },
  add: {
    alignItems: 'center',
    gap: SPACE.xs,
    aspectRatio: PHOTO_ASPECT_RATIO,
    borderRadius: RADIUS.control,
    borderStyle: 'dashed',
    borderWidth: 1,
  },
});
