import { AppError } from '../../domain/common/AppError';

const ERROR_CODES_BY_API_CODE = {
  invalid_request: 'request_invalid',
  body_too_large: 'request_too_large',
};

// These statuses mean the same from a proxy, whose body has no code.
const ERROR_CODES_BY_STATUS = {
  401: 'not_entitled',
  403: 'not_entitled',
  413: 'request_too_large',
  429: 'rate_limited',
};

/** Drops the axios error, which holds the request's body and token. */
export const convertHttpError = ({ response }, path) => {
  if (!response) {
    return new AppError('offline', `POST ${path} received no response`);
  }
  return new AppError(
    ERROR_CODES_BY_API_CODE[response.data?.code] ??
      ERROR_CODES_BY_STATUS[response.status] ??
      'server_failed',
    `POST ${path} failed`,
    {
      cause: new Error(`status=${response.status}`),
      retryAfterSeconds: Number(response.headers['retry-after']) || null,
    },
  );
};
