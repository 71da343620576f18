import { AxiosError } from 'axios';

export const COACH_MOVE = 'Suggest a day and a place.';

const SUCCESS_BODIES = {
  '/ai/coach': () => ({
    answer: `${COACH_MOVE}\n\nShe asked about your weekend.`,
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

/** An axios adapter that records requests, and succeeds unless a response is queued. */
export const createFakeApiServer = () => {
  const requests = [];
  const queuedResponses = [];

  const adapter = async config => {
    const body = JSON.parse(config.data);
    requests.push({
      body,
      authorization: config.headers.Authorization,
      signal: config.signal,
    });
    const response = {
      status: 200,
      headers: {},
      data: SUCCESS_BODIES[config.url](body),
      ...(await queuedResponses.shift()),
    };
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
