import ImageResizer from '@bam.tech/react-native-image-resizer';
import FileSystem from 'react-native-fs';
import { deleteTemporaryFile } from './deleteTemporaryFile';

const MAX_EDGE_PIXELS = 1024;
const JPEG_QUALITY = 80;
const ROTATION_DEGREES = 0;
const DEFAULT_OUTPUT_DIRECTORY = null;
const KEEP_METADATA = false;

/**
 * Resolves to the image at `uri` as a base64 JPEG of at most 1,024 px. A small
 * image is re-encoded too, which removes its GPS metadata and converts HEIC.
 */
export const readResizedPhoto = async uri => {
  const { path } = await ImageResizer.createResizedImage(
    uri,
    MAX_EDGE_PIXELS,
    MAX_EDGE_PIXELS,
    'JPEG',
    JPEG_QUALITY,
    ROTATION_DEGREES,
    DEFAULT_OUTPUT_DIRECTORY,
    KEEP_METADATA,
    { mode: 'contain', onlyScaleDown: true },
  );

  try {
    return await FileSystem.readFile(path, 'base64');
  } finally {
    await deleteTemporaryFile(path);
  }
};
