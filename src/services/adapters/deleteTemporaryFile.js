import FileSystem from 'react-native-fs';
import { logError } from './logError';

/** Deletes the file at `path`, if it exists. Logs a failure, and never rejects. */
export const deleteTemporaryFile = async path => {
  try {
    if (await FileSystem.exists(path)) {
      await FileSystem.unlink(path);
    }
  } catch (error) {
    logError(error);
  }
};
