const fs = require('node:fs');
const path = require('node:path');

const BYTES_PER_MB = 1000 * 1000;
const MAX_TOTAL_BYTES = 5 * BYTES_PER_MB;
const ICON_FONT_PATH = require.resolve(
  '@react-native-vector-icons/ionicons/fonts/Ionicons.ttf',
);

const formatSize = byteCount => `${(byteCount / BYTES_PER_MB).toFixed(2)} MB`;

const getDirectorySize = directory =>
  fs
    .readdirSync(directory, { recursive: true })
    .map(entry => fs.statSync(path.join(directory, entry)))
    .filter(stats => stats.isFile())
    .reduce((total, stats) => total + stats.size, 0);

/** Prints the size of the bytecode, assets and fonts, and throws above 5 MB. */
const checkAndroidSize = ({ assetsDirectory, bytecodePath }) => {
  const bytecodeSize = fs.statSync(bytecodePath).size;
  const assetsSize = getDirectorySize(assetsDirectory);
  const fontsSize = fs.statSync(ICON_FONT_PATH).size;
  const totalSize = bytecodeSize + assetsSize + fontsSize;

  console.log(
    `Android release: bytecode ${formatSize(bytecodeSize)}`,
    `+ assets ${formatSize(assetsSize)}`,
    `+ fonts ${formatSize(fontsSize)}`,
    `= ${formatSize(totalSize)} (limit ${formatSize(MAX_TOTAL_BYTES)})`,
  );
  if (totalSize > MAX_TOTAL_BYTES) {
    throw new Error(
      `Android release size is ${totalSize} bytes; the limit is ${MAX_TOTAL_BYTES}`,
    );
  }
};

module.exports = { checkAndroidSize };
