/**
 * A failure that the app can explain. `describeError` turns `code` and `details`
 * into the user's words. `message` is for the error log, so it holds technical
 * values and no text that the user entered.
 */
export class AppError extends Error {
  constructor(code, message, { cause, ...details } = {}) {
    super(`${code}: ${message}`);
    this.name = 'AppError';
    this.code = code;
    this.cause = cause;
    this.details = details;
  }
}
