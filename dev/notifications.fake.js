/** A notification service whose permission prompt is always accepted, unless already denied. */
export const createFakeNotifications = ({ fakeState, getNow }) => {
  let pressListener = null;
  let pendingRoute = null;

  const hasPermission = async () =>
    fakeState.getState().notificationPermission === 'granted';

  const deliverPendingPress = () => {
    if (pressListener && pendingRoute) {
      pressListener(pendingRoute);
      pendingRoute = null;
    }
  };

  return {
    hasPermission,

    requestPermission() {
      if (fakeState.getState().notificationPermission === 'undetermined') {
        fakeState.setState({ notificationPermission: 'granted' });
      }
      return hasPermission();
    },

    // The dev panel stands in for the system's settings.
    openSettings: async () => {},

    replaceScheduled: async notifications =>
      fakeState.setState({
        scheduledNotifications: notifications.filter(({ at }) => at > getNow()),
      }),

    onPress(listener) {
      pressListener = listener;
      deliverPendingPress();
      return () => (pressListener = null);
    },

    pressNotification({ screen, params = {} }) {
      pendingRoute = { screen, params };
      deliverPendingPress();
    },
  };
};
