/* eslint-env node */
const fs = require('node:fs');

const buildRobotoEntry = weight => [
  `/preview/roboto-${weight}.woff2`,
  [
    `@fontsource/roboto/files/roboto-latin-${weight}-normal.woff2`,
    'font/woff2',
  ],
];

const FILES_BY_PATH = new Map([
  ['/', ['./preview.html', 'text/html']],
  ['/bench', ['./bench/page.html', 'text/html']],
  ['/preview/preview.css', ['./preview.css', 'text/css']],
  [
    '/preview/sql.wasm',
    ['sql.js/dist/sql-wasm-browser.wasm', 'application/wasm'],
  ],
  [
    '/preview/Ionicons.ttf',
    ['@react-native-vector-icons/ionicons/fonts/Ionicons.ttf', 'font/ttf'],
  ],
  ...[400, 500, 700].map(buildRobotoEntry),
]);

const getApiBaseUrl = () => {
  const port = (process.env.LISTEN_ADDRESS || ':8080').split(':').pop();
  return `http://localhost:${port}`;
};

/** Serves the browser preview's page, assets and settings in front of Metro. */
exports.createPreviewMiddleware =
  metroMiddleware => (request, response, next) => {
    const [path] = request.url.split('?');
    if (path === '/preview/config.json') {
      response.setHeader('Content-Type', 'application/json');
      response.end(JSON.stringify({ apiBaseUrl: getApiBaseUrl() }));
    } else if (FILES_BY_PATH.has(path)) {
      const [modulePath, contentType] = FILES_BY_PATH.get(path);
      response.setHeader('Content-Type', contentType);
      fs.createReadStream(require.resolve(modulePath)).pipe(response);
    } else {
      metroMiddleware(request, response, next);
    }
  };
