import { createStore } from 'zustand/vanilla';
import { AppError } from '../../../domain/common/AppError';
import { MAX_PHOTO_COUNT } from '../../../domain/profile-review/profileReview';
import { createAiRequestSlice } from '../../ai-request/store/createAiRequestSlice';

/** `photos` holds distinct base64 JPEGs. */
const EMPTY_DRAFT = { bio: '', photos: [] };

/** Nothing here is ever written to storage. */
export const createProfileReviewStore = ({
  api,
  photoLibrary,
  aiRequestDependencies,
}) =>
  createStore((set, get) => {
    const updateDraft = changes =>
      set({ draft: { ...get().draft, ...changes }, error: null });

    return {
      ...createAiRequestSlice(api?.reviewProfile, {
        ...aiRequestDependencies,
        set,
        get,
      }),
      draft: EMPTY_DRAFT,
      /** The `{ draft, response }` that `archiveResponse` kept, or null. */
      previousResult: null,

      setBio: bio => updateDraft({ bio }),

      /** Adds the picked photos, and resolves to `{ duplicateCount, failedCount }` for those that it skipped. */
      async addPhotos() {
        const { photos, failedCount } = await photoLibrary
          .pickPhotos(MAX_PHOTO_COUNT - get().draft.photos.length)
          .catch(cause => {
            throw new AppError('photo_library_failed', 'pickPhotos failed', {
              cause,
            });
          });
        const allPhotos = [...get().draft.photos, ...photos];
        const distinctPhotos = [...new Set(allPhotos)];
        updateDraft({ photos: distinctPhotos.slice(0, MAX_PHOTO_COUNT) });
        const duplicateCount = allPhotos.length - distinctPhotos.length;
        return { duplicateCount, failedCount };
      },

      removePhoto: photo =>
        updateDraft({
          photos: get().draft.photos.filter(other => other !== photo),
        }),

      archiveResponse() {
        const { draft, response } = get();
        if (response) {
          set({ response: null, previousResult: { draft, response } });
        }
      },

      clearState() {
        get().resetRequest();
        set({ draft: EMPTY_DRAFT, previousResult: null });
      },
    };
  });
