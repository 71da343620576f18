// The entry of a debug build on a phone: the real adapters, with fake billing and the local API.
import { AppRegistry, DevSettings, Platform } from 'react-native';
import { name as appName } from '../app.json';
import { App } from '../src/App';
import { createApiClient } from '../src/services/api/createApiClient';
import { createDeviceServices } from '../src/services/createDeviceServices';
import { createFakeBilling } from './billing.fake';
import {
  DEV_AI_PROVIDER_NAME,
  createDevServerClient,
} from './createDevServerClient';
import { createFakeState } from './createFakeState';

// The Android emulator reaches its host at 10.0.2.2.
const API_BASE_URL = Platform.select({
  android: 'http://10.0.2.2:8080',
  ios: 'http://localhost:8080',
});

const deviceServices = createDeviceServices();

const billing = createFakeBilling({
  fakeState: createFakeState(deviceServices.keyValueStorage),
  getNow: deviceServices.getNow,
  fetchToken: createDevServerClient(API_BASE_URL).fetchToken,
});

const services = {
  ...deviceServices,
  billing,
  api: createApiClient({ baseURL: API_BASE_URL }),
  aiProviderName: DEV_AI_PROVIDER_NAME,
};

DevSettings.addMenuItem('Cancel subscription', billing.cancelSubscription);
DevSettings.addMenuItem('Expire subscription', billing.expireSubscription);

const DebugApp = () => <App services={services} />;

AppRegistry.registerComponent(appName, () => DebugApp);
