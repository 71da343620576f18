// The entry of the browser preview: fakes for everything native, and the local API.
/* eslint-env browser */
import { createRoot } from 'react-dom/client';
import { App } from '../src/App';
import { createBrowserServices } from './browser/createBrowserServices';
import { openPersistentDriver } from './browser/openPersistentDriver';
import { createDevServerClient } from './createDevServerClient';
import { createFakeState } from './createFakeState';
import { DevPanel } from './panel/DevPanel';

const startPreview = async () => {
  const { apiBaseUrl } = await (await fetch('/preview/config.json')).json();
  const fakeState = createFakeState(localStorage);
  const services = createBrowserServices({
    apiBaseUrl,
    fakeState,
    storage: localStorage,
    driver: await openPersistentDriver(),
  });

  createRoot(document.getElementById('root')).render(
    <App services={services} />,
  );
  createRoot(document.getElementById('dev-panel')).render(
    <DevPanel
      services={services}
      fakeState={fakeState}
      devServer={createDevServerClient(apiBaseUrl)}
    />,
  );
};

startPreview();
