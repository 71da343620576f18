import FileSystem from 'react-native-fs';
import { deleteTemporaryFile } from './deleteTemporaryFile';
import { logError } from './logError';

const ANDROID_COPY_PREFIX = 'rn_image_picker_lib_temp_';

// Android makes a second copy of each photo and does not report its path.
const deleteAndroidCopies = async () => {
  const entries = await FileSystem.readDir(FileSystem.CachesDirectoryPath);
  const copies = entries.filter(({ name }) =>
    name.startsWith(ANDROID_COPY_PREFIX),
  );
  await Promise.all(copies.map(({ path }) => deleteTemporaryFile(path)));
};

/** Deletes the image picker's full-size copies of `assets`. Logs a failure, and never rejects. */
export const deletePickerFiles = async assets => {
  await Promise.all(assets.map(({ uri }) => deleteTemporaryFile(uri)));
  await deleteAndroidCopies().catch(logError);
};
