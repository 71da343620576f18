import { AppError } from '../../../domain/common/AppError';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import {
  useProfileReviewStore,
  useSnackbarStore,
} from '../../../store/storeHooks';

const describeDuplicates = duplicateCount =>
  duplicateCount === 1
    ? '1 photo was already added'
    : `${duplicateCount} photos were already added`;

/** Returns the async action that adds photos to the draft and reports the skipped ones. */
export const usePhotoPicking = () => {
  const addPhotos = useProfileReviewStore(state => state.addPhotos);
  const showMessage = useSnackbarStore(state => state.showMessage);

  return useAsyncAction(async () => {
    const { duplicateCount, failedCount } = await addPhotos();
    if (duplicateCount > 0) {
      showMessage({ title: describeDuplicates(duplicateCount) });
    }
    if (failedCount > 0) {
      throw new AppError('photos_unreadable', `failedCount=${failedCount}`, {
        failedCount,
      });
    }
  });
};
