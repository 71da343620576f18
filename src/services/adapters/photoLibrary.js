import { launchImageLibrary } from 'react-native-image-picker';
import { deletePickerFiles } from './deletePickerFiles';
import { logError } from './logError';
import { readResizedPhoto } from './readResizedPhoto';

// Sequential, so that only one full-size bitmap is in memory at a time.
const readPhotos = async assets => {
  const photos = [];
  let failedCount = 0;

  for (const { uri } of assets) {
    try {
      photos.push(await readResizedPhoto(uri));
    } catch (error) {
      logError(error);
      failedCount += 1;
    }
  }

  return { photos, failedCount };
};

export const photoLibrary = {
  /**
   * Opens the system picker and resolves to `{ photos, failedCount }`: at most
   * `maxCount` base64 JPEGs, and the number of photos that could not be read.
   * Cancelling gives no photos. A picker error rejects.
   */
  pickPhotos: async maxCount => {
    // The picker treats a `selectionLimit` of 0 as unlimited.
    if (maxCount < 1) {
      return { photos: [], failedCount: 0 };
    }

    const {
      assets = [],
      errorCode,
      errorMessage,
    } = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: maxCount,
      // Otherwise Android decodes a HEIC at full size, which the resizer avoids.
      assetRepresentationMode: 'current',
    });

    try {
      if (errorCode) {
        throw new Error(`launchImageLibrary failed: errorCode=${errorCode}`, {
          cause: new Error(errorMessage),
        });
      }
      // Android's fallback document picker ignores `selectionLimit`.
      return await readPhotos(assets.slice(0, maxCount));
    } finally {
      await deletePickerFiles(assets);
    }
  },
};
