import NetInfo from '@react-native-community/netinfo';

/**
 * Creates the connectivity check. `isOnline()` resolves to false only when the
 * device has no connection at all; a request detects every other failure.
 */
export const createNetworkStatus = () => {
  // By default, NetInfo polls a Google URL on iOS from its first query onward.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    isOnline: async () => {
      const { type } = await NetInfo.refresh();
      return type !== 'none';
    },
  };
};
