import NetInfo from '@react-native-community/netinfo';
import { createNetworkStatus } from './createNetworkStatus';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  refresh: jest.fn(),
}));

// With polling disabled, iOS reports `isInternetReachable` as false throughout.
const setConnectionType = type =>
  NetInfo.refresh.mockResolvedValue({
    type,
    isConnected: type !== 'none' && type !== 'unknown',
    isInternetReachable: false,
  });

beforeEach(() => jest.resetAllMocks());

test('disables reachability polling on creation', () => {
  createNetworkStatus();

  const [{ reachabilityShouldRun }] = NetInfo.configure.mock.lastCall;
  expect(reachabilityShouldRun()).toBe(false);
});

test.each(['wifi', 'cellular', 'vpn', 'unknown'])(
  'is online when the connection type is %s',
  async type => {
    setConnectionType(type);

    expect(await createNetworkStatus().isOnline()).toBe(true);
  },
);

test('is offline when the connection type is none', async () => {
  setConnectionType('none');

  expect(await createNetworkStatus().isOnline()).toBe(false);
});

test('reads the connection again on each call', async () => {
  const networkStatus = createNetworkStatus();
  setConnectionType('none');
  await networkStatus.isOnline();

  setConnectionType('wifi');

  expect(await networkStatus.isOnline()).toBe(true);
});
