import { createErrorLogger } from '../createErrorLogger';

/** Writes to the phone's system log. An iOS release build drops every level under `error`. */
// eslint-disable-next-line no-console
export const logError = createErrorLogger(entry => console.error(entry));
