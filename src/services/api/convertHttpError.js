import { AppError } from '../../domain/common/AppError';

const ERROR_CODES_BY_STATUS = {
  400: 'request_too_large',
  401: 'not_entitled',
  403: 'not_entitled',
  413: 'request_too_large',
  429: 'rate_limited',
};

/** Drops the axios error, which holds the request's body and token. */
export const convertHttpError = ({ response }) => {
  if (!response) {
    return new AppError('offline');
  }
  return new AppError(
    ERROR_CODES_BY_STATUS[response.status] ?? 'server_failed',
    {
      retryAfterSeconds: Number(response.headers['retry-after']) || null,
    },
  );
};
