import { AxiosError } from 'axios';
import { findRequestViolation, findResponseViolation } from './apiContract';

export const COACH_MOVE = 'Suggest a day and a place.';

const SUCCESS_BODIES = {
  '/ai/coach': () => ({
    answer: `${COACH_MOVE}\n\nShe asked about your weekend.`,
    moveType: 'ask_out',
    funnelNote: null,
  }),
  '/ai/profile': ({ bio, photos }) => ({
    bioScore: bio ? 42 : null,
    photoScores: photos.map((_, index) => 50 + index),
    fixes: [
      ...(bio ? [{ photoIndex: null, text: 'Fix for the bio' }] : []),
      ...photos.map((_, photoIndex) => ({
        photoIndex,
        text: `Fix for photo ${photoIndex + 1}`,
      })),
    ],
    suggestedBio: bio ? 'A rewritten bio.' : null,
  }),
  '/benchmarks': () => '',
};

const ERROR_CODES_BY_STATUS = {
  400: 'invalid_request',
  401: 'invalid_token',
  403: 'pro_required',
  413: 'body_too_large',
  429: 'rate_limited',
  502: 'model_failed',
  503: 'model_busy',
  504: 'model_timeout',
};

const buildResponse = (
  route,
  body,
  { status = route === '/benchmarks' ? 204 : 200, ...overrides } = {},
) => ({
  status,
  headers: {},
  data:
    status < 400
      ? SUCCESS_BODIES[route](body)
      : { code: ERROR_CODES_BY_STATUS[status], message: `status ${status}` },
  ...overrides,
});

// The app would catch an error thrown by the adapter, so a violation fails the test afterwards.
const contractViolations = [];
afterEach(() => expect(contractViolations.splice(0)).toEqual([]));

const recordViolation = (route, violation) => {
  if (violation) {
    contractViolations.push(`${route}: ${violation}`);
  }
};

/**
 * An axios adapter that records requests, and succeeds unless a response is queued.
 * It validates each request against the OpenAPI file, and each response that
 * does not have `isOutsideContract`.
 */
export const createFakeApiServer = () => {
  const requests = [];
  const queuedResponses = [];

  const adapter = async config => {
    const route = config.url;
    const body = JSON.parse(config.data);
    requests.push({
      body,
      authorization: config.headers.Authorization,
      cacheControl: config.headers['Cache-Control'],
      signal: config.signal,
    });
    recordViolation(route, findRequestViolation(route, body));
    const response = buildResponse(route, body, await queuedResponses.shift());
    if (!response.isOutsideContract) {
      recordViolation(route, findResponseViolation(route, response));
    }
    if (response.status >= 400) {
      throw new AxiosError(
        `status ${response.status}`,
        null,
        config,
        null,
        response,
      );
    }
    return response;
  };

  return {
    adapter,
    requests,
    /** Each response is a partial axios response, or a promise of one. */
    queueResponses: (...responses) => queuedResponses.push(...responses),
    /** Leaves the next request pending, and returns the function that answers it. */
    deferResponse() {
      let sendResponse;
      queuedResponses.push(new Promise(resolve => (sendResponse = resolve)));
      return sendResponse;
    },
  };
};
