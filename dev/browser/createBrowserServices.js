import axios from 'axios';
import { logError } from '../../src/services/adapters/logError';
import { createApiClient } from '../../src/services/api/createApiClient';
import {
  DEV_AI_PROVIDER_NAME,
  createDevServerClient,
} from '../createDevServerClient';
import { createFakeServices } from '../createFakeServices';
import { CssGradientView } from './CssGradientView';
import { browserPhotoLibrary } from './browserPhotoLibrary';

export const createBrowserServices = ({
  apiBaseUrl,
  fakeState,
  storage,
  driver,
}) => {
  const { fetchToken } = createDevServerClient(apiBaseUrl);
  const sendUnlessOffline = config =>
    fakeState.getState().isOffline
      ? Promise.reject(new Error('the fake network is offline'))
      : axios.getAdapter('xhr')(config);
  return {
    ...createFakeServices({ fakeState, storage, fetchToken }),
    openSqliteDriver: async () => driver,
    api: createApiClient({ baseURL: apiBaseUrl, adapter: sendUnlessOffline }),
    aiProviderName: DEV_AI_PROVIDER_NAME,
    photoLibrary: browserPhotoLibrary,
    createId: () => crypto.randomUUID(),
    logError,
    GradientView: CssGradientView,
  };
};
