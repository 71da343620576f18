const { defineConfig } = require('@playwright/test');
const {
  API_PORT,
  DATABASE_URL,
  PREVIEW_PORT,
} = require('./e2e/support/environment');
const {
  buildPreviewServer,
  browserOptions,
} = require('./e2e/support/playwrightOptions');

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];

const screenProjects = ['light', 'dark'].flatMap(colorScheme =>
  VIEWPORTS.map(viewport => ({
    name: `screens-${colorScheme}-${viewport.width}`,
    testDir: 'e2e/screens',
    fullyParallel: true,
    use: { colorScheme, viewport, deviceScaleFactor: 2 },
  })),
);

const apiAddress = { LISTEN_ADDRESS: `127.0.0.1:${API_PORT}` };

module.exports = defineConfig({
  outputDir: 'build/e2e',
  reporter: 'list',
  timeout: 180000,
  expect: { timeout: 15000 },
  workers: 2,
  globalTeardown: './e2e/support/dropTestDatabase.js',
  use: { ...browserOptions, baseURL: `http://localhost:${PREVIEW_PORT}` },
  projects: [{ name: 'flows', testDir: 'e2e/flows' }, ...screenProjects],
  webServer: [
    {
      ...buildPreviewServer(
        PREVIEW_PORT,
        '/dev/preview.bundle?platform=web&dev=true',
      ),
      env: apiAddress,
    },
    {
      command: 'go -C server run ./dev',
      url: `http://127.0.0.1:${API_PORT}/healthz`,
      timeout: 300000,
      env: { ...apiAddress, DATABASE_URL, LLM_BASE_URL: '' },
    },
  ],
});
