const path = require('node:path');
const which = require('which');

exports.browserOptions = {
  viewport: { width: 390, height: 844 },
  actionTimeout: 30000,
  launchOptions: {
    executablePath: process.env.CHROMIUM_PATH || which.sync('chromium'),
    args: ['--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost'],
  },
};

/** A `webServer` entry that is ready once Metro has built `bundlePath`. */
exports.buildPreviewServer = (port, bundlePath) => ({
  command: `npx metro serve --config dev/metro.config.js --host 127.0.0.1 --port ${port}`,
  cwd: path.join(__dirname, '../..'),
  url: `http://127.0.0.1:${port}${bundlePath}`,
  timeout: 600000,
});
