import { createStore } from 'zustand/vanilla';
import { describeError } from '../text/describeError';

/**
 * @typedef {object} SnackbarMessage
 * @property {string} title
 * @property {string} [body]
 * @property {() => Promise} [onUndo]
 * @property {{ label: string, onPress: () => void } | null} [followUp] A second action, beside Undo.
 */

export const createSnackbarStore = ({ logError }) =>
  createStore((set, get) => ({
    /** @type {SnackbarMessage | null} */
    message: null,

    showMessage: message => set({ message }),

    showError(error) {
      logError(error);
      set({ message: describeError(error) });
    },

    dismissMessage: () => set({ message: null }),

    /** Dismisses the message only when it has actions. */
    dismissActions() {
      if (get().message?.onUndo) {
        set({ message: null });
      }
    },
  }));
