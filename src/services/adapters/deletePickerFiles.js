import FileSystem from 'react-native-fs';

const ANDROID_COPY_PREFIX = 'rn_image_picker_lib_temp_';

/** Deletes the image picker's full-size temporary copies of `assets`. */
export const deletePickerFiles = async assets => {
  for (const { uri } of assets) {
    // iOS returns an asset without a file when it cannot load the photo.
    if (await FileSystem.exists(uri)) {
      await FileSystem.unlink(uri);
    }
  }

  // Android makes a second copy of each photo and does not report its path.
  const cacheEntries = await FileSystem.readDir(FileSystem.CachesDirectoryPath);
  for (const { name, path } of cacheEntries) {
    if (name.startsWith(ANDROID_COPY_PREFIX)) {
      await FileSystem.unlink(path);
    }
  }
};
