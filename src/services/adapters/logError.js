import { createErrorLogger } from '../createErrorLogger';

/**
 * Writes to the phone's system log, where iOS persists no level under `error`. In
 * a release build, React Native treats `console.error` as non-fatal and shows nothing.
 */
// eslint-disable-next-line no-console
export const logError = createErrorLogger(entry => console.error(entry));
