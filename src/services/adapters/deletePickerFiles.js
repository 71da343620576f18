import FileSystem from 'react-native-fs';

const ANDROID_COPY_PREFIX = 'rn_image_picker_lib_temp_';

const deleteFiles = paths =>
  Promise.allSettled(paths.map(async path => FileSystem.unlink(path)));

// Android makes a second copy of each photo and does not report its path.
const deleteAndroidCopies = async () => {
  const entries = await FileSystem.readDir(FileSystem.CachesDirectoryPath);
  const copies = entries.filter(({ name }) =>
    name.startsWith(ANDROID_COPY_PREFIX),
  );
  await deleteFiles(copies.map(({ path }) => path));
};

/**
 * Deletes the image picker's full-size temporary copies of `assets`. Never
 * rejects: an asset's file can be missing, and one failure must not keep the others.
 */
export const deletePickerFiles = assets =>
  Promise.allSettled([
    deleteFiles(assets.map(({ uri }) => uri)),
    deleteAndroidCopies(),
  ]);
