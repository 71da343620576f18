import { useEffect, useState } from 'react';
import { useServices } from '../services/ServicesContext';
import { useSnackbarStore } from '../store/storeHooks';

const SHORT_DURATION_MS = 2500;
const LONG_DURATION_MS = 7000;

/** A screen reader user has to hear the message, then move the focus to its actions. */
const SCREEN_READER_DURATION_MS = 30000;

const getDurationMs = ({ body, onUndo }, hasScreenReader) => {
  if (onUndo && hasScreenReader) {
    return SCREEN_READER_DURATION_MS;
  }
  return onUndo || body ? LONG_DURATION_MS : SHORT_DURATION_MS;
};

/** Dismisses `message` once it has been displayed for long enough. */
export const useSnackbarTimeout = message => {
  const { isScreenReaderEnabled, logError } = useServices();
  const dismissMessage = useSnackbarStore(state => state.dismissMessage);
  const [hasScreenReader, setHasScreenReader] = useState(false);

  useEffect(() => {
    isScreenReaderEnabled().then(setHasScreenReader, logError);
  }, [isScreenReaderEnabled, logError]);

  useEffect(() => {
    const durationMs = getDurationMs(message, hasScreenReader);
    const timeoutId = setTimeout(dismissMessage, durationMs);
    return () => clearTimeout(timeoutId);
  }, [message, hasScreenReader, dismissMessage]);
};
