const { Buffer } = require('node:buffer');
const zlib = require('node:zlib');

const PNG_SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');
const BIT_DEPTH = 8;
const COLOR_TYPE_RGB = 2;
const FILTER_NONE = 0;

const encodeUint32 = value => {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
};

const encodeChunk = (type, data) => {
  const body = Buffer.concat([Buffer.from(type), data]);
  return Buffer.concat([
    encodeUint32(data.length),
    body,
    encodeUint32(zlib.crc32(body)),
  ]);
};

/**
 * Encodes RGBA `pixels` as a PNG without an alpha channel. resvg always writes
 * one, and App Store Connect rejects an icon that has one.
 */
const encodeOpaquePng = ({ width, height, pixels }) => {
  const scanlines = [];
  for (let y = 0; y < height; y += 1) {
    scanlines.push(FILTER_NONE);
    for (let x = 0; x < width; x += 1) {
      const offset = (y * width + x) * 4;
      scanlines.push(pixels[offset], pixels[offset + 1], pixels[offset + 2]);
    }
  }

  const header = Buffer.alloc(13);
  header.writeUInt32BE(width, 0);
  header.writeUInt32BE(height, 4);
  header.writeUInt8(BIT_DEPTH, 8);
  header.writeUInt8(COLOR_TYPE_RGB, 9);

  return Buffer.concat([
    PNG_SIGNATURE,
    encodeChunk('IHDR', header),
    encodeChunk('IDAT', zlib.deflateSync(Buffer.from(scanlines))),
    encodeChunk('IEND', Buffer.alloc(0)),
  ]);
};

module.exports = { encodeOpaquePng };
