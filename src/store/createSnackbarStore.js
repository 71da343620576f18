import { createStore } from 'zustand/vanilla';
import { describeError } from '../text/describeError';

export const createSnackbarStore = () =>
  createStore(set => ({
    /** @type {{ title: string, body?: string, onUndo?: () => Promise } | null} */
    message: null,
    showMessage: message => set({ message }),
    showError: error => set({ message: describeError(error) }),
    dismissMessage: () => set({ message: null }),
  }));
