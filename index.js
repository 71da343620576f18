import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/App';
import { releaseConfig } from './src/constants/releaseConfig';
import { createApiClient } from './src/services/api/createApiClient';
import { unavailableBilling } from './src/services/billing/unavailableBilling';
import { createDeviceServices } from './src/services/createDeviceServices';

const { apiBaseUrl, aiProviderName } = releaseConfig;

const services = {
  ...createDeviceServices(),
  billing: unavailableBilling,
  api: apiBaseUrl ? createApiClient({ baseURL: apiBaseUrl }) : null,
  aiProviderName,
};

const ReleaseApp = () => <App services={services} />;

AppRegistry.registerComponent(appName, () => ReleaseApp);
