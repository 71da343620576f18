import { AppError } from '../../../domain/common/AppError';
import { REQUEST_TIMEOUT_MS } from '../../../services/api/createApiClient';
import { hasAiConsent } from '../hasAiConsent';

const IDLE_STATE = { isPending: false, response: null, error: null };

/**
 * The in-memory state of one AI request, for the Coach's and Profile Review's stores.
 *
 * @param {(request: object, options: object) => Promise<object>} postRequest An API client method.
 */
export const createAiRequestSlice = (
  postRequest,
  { set, get, aiProviderName, billing, network, billingStore, settingsStore },
) => {
  let activeController = null;

  const postWithToken = async (request, { signal, forceRefresh }) => {
    const token = await billing.getEntitlementToken({ forceRefresh });
    return postRequest(request, { token, signal });
  };

  const fetchResponse = async (request, signal) => {
    if (!(await network.isOnline())) {
      throw new AppError('offline', 'the device has no network connection');
    }
    try {
      return await postWithToken(request, { signal, forceRefresh: false });
    } catch (error) {
      if (error.code !== 'not_entitled') {
        throw error;
      }
      // The token may have expired, so the request is retried once with a new one.
      await billingStore.getState().refreshEntitlement();
      return postWithToken(request, { signal, forceRefresh: true });
    }
  };

  return {
    ...IDLE_STATE,

    /**
     * Sends nothing without consent, or while a request is pending. Resolves to
     * `consent_required`, to the error in the state, or to null.
     */
    async submitRequest(request) {
      if (get().isPending) {
        return null;
      }
      if (!hasAiConsent(settingsStore.getState().settings, aiProviderName)) {
        return new AppError(
          'consent_required',
          `no consent for aiProviderName=${aiProviderName}`,
        );
      }
      const controller = new AbortController();
      activeController = controller;
      set({ ...IDLE_STATE, isPending: true });

      // On iOS, the timeout of axios is an idle timer and sets no deadline.
      const timeoutId = setTimeout(() => {
        controller.abort();
        set({
          ...IDLE_STATE,
          error: new AppError(
            'offline',
            `no response within timeoutMs=${REQUEST_TIMEOUT_MS}`,
          ),
        });
      }, REQUEST_TIMEOUT_MS);
      controller.signal.addEventListener('abort', () =>
        clearTimeout(timeoutId),
      );

      const outcome = await fetchResponse(request, controller.signal).then(
        response => ({ response }),
        error => ({ error }),
      );
      if (controller.signal.aborted) {
        return null;
      }
      clearTimeout(timeoutId);
      set({ ...IDLE_STATE, ...outcome });
      return get().error;
    },

    /** Cancels a pending request, and clears the last response or error. */
    resetRequest() {
      activeController?.abort();
      set(IDLE_STATE);
    },
  };
};
