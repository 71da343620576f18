import { AppError } from '../domain/common/AppError';

const isExpected = error => error instanceof AppError && !error.cause;

/** A library's message can quote its input, a pattern or a path, so it is cut where one could start. */
const getSafeMessage = error =>
  error instanceof AppError
    ? error.message
    : String(error.message).split(/["`\n]|\B\//)[0];

const listStackFrames = ({ stack = '', message }) =>
  stack.replace(message, '').match(/^ +at .*/gm) ?? [];

const formatError = error =>
  [
    `${error.name}: ${getSafeMessage(error)}`,
    ...listStackFrames(error),
    ...(error.cause ? [`Caused by ${formatError(error.cause)}`] : []),
  ].join('\n');

/**
 * Returns the `logError` service, which passes an unexpected error's name,
 * message, stack and causes to `writeEntry`. It reads no other property, since
 * those can hold a nickname, a draft or a token.
 */
export const createErrorLogger = writeEntry => error => {
  if (!isExpected(error)) {
    writeEntry(formatError(error));
  }
};
