import { AppState } from 'react-native';

export const appLifecycle = {
  /**
   * Calls `listener` each time the app returns from the background, and returns
   * an unsubscribe function. A return from iOS's `inactive` state (Control
   * Center, a system prompt) does not count.
   */
  onForeground: listener => {
    let wasInBackground = AppState.currentState === 'background';

    const subscription = AppState.addEventListener('change', state => {
      if (state === 'background') {
        wasInBackground = true;
      } else if (state === 'active' && wasInBackground) {
        wasInBackground = false;
        listener();
      }
    });

    return () => subscription.remove();
  },

  /** Calls `listener` each time the app enters the background, and returns an unsubscribe function. */
  onBackground: listener => {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'background') {
        listener();
      }
    });

    return () => subscription.remove();
  },
};
