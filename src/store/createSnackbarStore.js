import { createStore } from 'zustand/vanilla';
import { describeError } from '../text/describeError';

const SHORT_DURATION_MS = 2500;
const LONG_DURATION_MS = 6000;

export const createSnackbarStore = ({ logError }) =>
  createStore(set => {
    let timeoutId;

    const dismissMessage = () => set({ message: null });

    const displayMessage = (message, durationMs) => {
      clearTimeout(timeoutId);
      timeoutId = setTimeout(dismissMessage, durationMs);
      set({ message });
    };

    return {
      /** @type {{ title: string, body?: string, onUndo?: () => Promise } | null} */
      message: null,
      showMessage: message =>
        displayMessage(
          message,
          message.onUndo ? LONG_DURATION_MS : SHORT_DURATION_MS,
        ),
      showError: error => {
        logError(error);
        displayMessage(describeError(error), LONG_DURATION_MS);
      },
      dismissMessage,
    };
  });
