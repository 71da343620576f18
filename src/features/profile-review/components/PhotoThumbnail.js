import { memo } from 'react';
import { Image, StyleSheet } from 'react-native';
import { RADIUS } from '../../../constants/theme';

export const PHOTO_ASPECT_RATIO = 4 / 5;

/** Memoized, because `photo` is a large base64 string. */
export const PhotoThumbnail = memo(({ photo, index }) => (
  <Image
    accessible
    aria-label={`Photo ${index + 1}`}
    source={{ uri: `data:image/jpeg;base64,${photo}` }}
    style={styles.image}
  />
));

const styles = StyleSheet.create({
  image: {
    width: '100%',
    aspectRatio: PHOTO_ASPECT_RATIO,
    borderRadius: RADIUS.control,
  },
});
