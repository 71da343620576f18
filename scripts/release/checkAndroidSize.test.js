const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const { checkAndroidSize } = require('./checkAndroidSize');

const MAX_TOTAL_BYTES = 5000000;
const ASSET_BYTES = 1000;
const FONT_BYTES = fs.statSync(
  require.resolve('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf'),
).size;

let directory;

const writeBundle = totalBytes => {
  const assetsDirectory = path.join(directory, 'assets');
  const assetPath = path.join(assetsDirectory, 'drawable/icon.png');
  const bytecodePath = path.join(directory, 'index.hbc');
  fs.mkdirSync(path.dirname(assetPath), { recursive: true });
  fs.writeFileSync(assetPath, new Uint8Array(ASSET_BYTES));
  fs.writeFileSync(
    bytecodePath,
    new Uint8Array(totalBytes - ASSET_BYTES - FONT_BYTES),
  );
  return { assetsDirectory, bytecodePath };
};

beforeEach(() => {
  directory = fs.mkdtempSync(path.join(os.tmpdir(), 'dateward-'));
  jest.spyOn(console, 'log').mockImplementation();
});

afterEach(() => fs.rmSync(directory, { recursive: true }));

test('accepts a total of exactly 5 MB', () => {
  const bundle = writeBundle(MAX_TOTAL_BYTES);

  expect(() => checkAndroidSize(bundle)).not.toThrow();
});

test('rejects a total one byte above 5 MB', () => {
  const bundle = writeBundle(MAX_TOTAL_BYTES + 1);

  expect(() => checkAndroidSize(bundle)).toThrow('5000001 bytes');
});
