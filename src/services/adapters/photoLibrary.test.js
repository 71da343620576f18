/* eslint-env node */
import { basename, dirname } from 'node:path';
import ImageResizer from '@bam.tech/react-native-image-resizer';
import FileSystem from 'react-native-fs';
import { launchImageLibrary } from 'react-native-image-picker';
import { logError } from './logError';
import { photoLibrary } from './photoLibrary';

jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(),
}));
jest.mock('@bam.tech/react-native-image-resizer', () => ({
  createResizedImage: jest.fn(),
}));
jest.mock('./logError');
jest.mock('react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  exists: jest.fn(),
  readDir: jest.fn(),
  readFile: jest.fn(),
  unlink: jest.fn(),
}));

const IMAGE = { width: 4000, height: 3000, format: 'HEIC', hasMetadata: true };
const UNREADABLE_IMAGE = null;

// The fake file system maps each path to a description of an image.
const files = new Map();

const toPath = uri => uri.replace('file://', '');

const readImage = uri => {
  if (!files.has(toPath(uri))) {
    throw new Error(`ENOENT: no such file or directory, open '${uri}'`);
  }
  return files.get(toPath(uri));
};

const resizeImage = async (
  uri,
  maxWidth,
  maxHeight,
  format,
  _quality,
  _rotation,
  _outputPath,
  keepMeta,
  { onlyScaleDown },
) => {
  const { width, height, hasMetadata } = readImage(uri);
  const maxScale = onlyScaleDown ? 1 : Infinity;
  const scale = Math.min(maxWidth / width, maxHeight / height, maxScale);
  const path = `/cache/resized-${basename(uri)}`;
  files.set(path, {
    width: width * scale,
    height: height * scale,
    format,
    hasMetadata: hasMetadata && keepMeta,
  });
  return { path, uri: `file://${path}` };
};

const selectImages = images => {
  const assets = images.map((image, index) => {
    const path = `/tmp/${index}.jpg`;
    if (image !== UNREADABLE_IMAGE) {
      files.set(path, image);
    }
    return { uri: `file://${path}` };
  });
  launchImageLibrary.mockResolvedValue({ assets });
};

const decodePhoto = base64 => JSON.parse(Buffer.from(base64, 'base64'));

beforeEach(() => {
  jest.resetAllMocks();
  files.clear();
  ImageResizer.createResizedImage.mockImplementation(resizeImage);
  FileSystem.exists.mockImplementation(async uri => files.has(toPath(uri)));
  FileSystem.readDir.mockImplementation(async directory =>
    [...files.keys()]
      .filter(path => dirname(path) === directory)
      .map(path => ({ name: basename(path), path })),
  );
  FileSystem.readFile.mockImplementation(async (uri, encoding) =>
    Buffer.from(JSON.stringify(readImage(uri))).toString(encoding),
  );
  FileSystem.unlink.mockImplementation(async uri => {
    if (!files.delete(toPath(uri))) {
      throw new Error('File does not exist');
    }
  });
});

describe.each(['readDir', 'unlink'])('when %s fails in cleanup', methodName => {
  const error = new Error('EIO');

  beforeEach(() => {
    selectImages([IMAGE]);
    FileSystem[methodName].mockRejectedValue(error);
  });

  test('the photos are returned', async () => {
    const { photos } = await photoLibrary.pickPhotos(6);

    expect(photos).toHaveLength(1);
  });

  test('the error is logged', async () => {
    await photoLibrary.pickPhotos(6);

    expect(logError).toHaveBeenCalledWith(error);
  });
});

describe('selection', () => {
  test('asks the picker for at most maxCount photos', async () => {
    selectImages([IMAGE]);

    await photoLibrary.pickPhotos(4);

    expect(launchImageLibrary).toHaveBeenCalledWith(
      expect.objectContaining({ mediaType: 'photo', selectionLimit: 4 }),
    );
  });

  test('disables the picker’s own HEIC conversion', async () => {
    selectImages([IMAGE]);

    await photoLibrary.pickPhotos(1);

    expect(launchImageLibrary).toHaveBeenCalledWith(
      expect.objectContaining({ assetRepresentationMode: 'current' }),
    );
  });

  test('does not open the picker when maxCount is 0', async () => {
    await photoLibrary.pickPhotos(0);

    expect(launchImageLibrary).not.toHaveBeenCalled();
  });

  test('keeps the first maxCount photos when the picker ignores the limit', async () => {
    selectImages([100, 200, 300].map(width => ({ width, height: 100 })));

    const { photos } = await photoLibrary.pickPhotos(2);

    expect(photos.map(photo => decodePhoto(photo).width)).toEqual([100, 200]);
  });

  test('gives an empty result on cancel', async () => {
    launchImageLibrary.mockResolvedValue({ didCancel: true });

    expect(await photoLibrary.pickPhotos(6)).toEqual({
      photos: [],
      failedCount: 0,
    });
  });

  test('rejects on a picker error', async () => {
    launchImageLibrary.mockResolvedValue({ errorCode: 'others' });

    await expect(photoLibrary.pickPhotos(6)).rejects.toThrow(
      'errorCode=others',
    );
  });

  test('counts an unreadable photo without losing the others', async () => {
    selectImages([UNREADABLE_IMAGE, IMAGE]);

    expect(await photoLibrary.pickPhotos(6)).toEqual({
      photos: [expect.any(String)],
      failedCount: 1,
    });
  });
});

describe('encoding', () => {
  const pickImage = async image => {
    selectImages([image]);
    const { photos } = await photoLibrary.pickPhotos(1);
    return decodePhoto(photos[0]);
  };

  test('scales a large photo down to 1,024 px', async () => {
    expect(await pickImage(IMAGE)).toMatchObject({ width: 1024, height: 768 });
  });

  test('does not enlarge a small photo', async () => {
    const size = { width: 400, height: 300 };

    expect(await pickImage({ ...IMAGE, ...size })).toMatchObject(size);
  });

  test('converts the photo to JPEG', async () => {
    expect(await pickImage(IMAGE)).toMatchObject({ format: 'JPEG' });
  });

  test('removes the metadata', async () => {
    expect(await pickImage(IMAGE)).toMatchObject({ hasMetadata: false });
  });
});

describe('temporary files', () => {
  const ANDROID_COPY_PATH = '/cache/rn_image_picker_lib_temp_1.jpg';

  test('deletes the picked and resized files, also beyond maxCount', async () => {
    selectImages([IMAGE, IMAGE, IMAGE]);

    await photoLibrary.pickPhotos(2);

    expect([...files.keys()]).toEqual([]);
  });

  test('deletes a resized file that cannot be read', async () => {
    selectImages([IMAGE]);
    FileSystem.readFile.mockRejectedValue(new Error('I/O error'));

    await photoLibrary.pickPhotos(6);

    expect([...files.keys()]).toEqual([]);
  });

  test("deletes only the picker's unreported copies from the cache", async () => {
    selectImages([IMAGE]);
    files.set(ANDROID_COPY_PATH, IMAGE);
    files.set('/cache/unrelated.jpg', IMAGE);

    await photoLibrary.pickPhotos(6);

    expect([...files.keys()]).toEqual(['/cache/unrelated.jpg']);
  });

  test('deletes the copies made before a picker error', async () => {
    launchImageLibrary.mockResolvedValue({ errorCode: 'others' });
    files.set(ANDROID_COPY_PATH, IMAGE);

    await expect(photoLibrary.pickPhotos(6)).rejects.toThrow();

    expect([...files.keys()]).toEqual([]);
  });
});
