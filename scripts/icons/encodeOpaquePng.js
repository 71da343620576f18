const { PNG } = require('pngjs');

const COLOR_TYPE_RGB = 2;

/**
 * Encodes RGBA `pixels` as a PNG without an alpha channel. resvg always writes
 * one, and App Store Connect rejects an icon that has one.
 */
const encodeOpaquePng = ({ width, height, pixels }) =>
  PNG.sync.write(
    { width, height, data: pixels },
    { colorType: COLOR_TYPE_RGB },
  );

module.exports = { encodeOpaquePng };
