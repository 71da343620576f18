const fs = require('node:fs');
const path = require('node:path');
const { Resvg } = require('@resvg/resvg-js');

const LOGO_PATH = path.join(__dirname, '../../assets/logo.svg');

// Layers refer to the logo's elements by id, in its 100 × 100 coordinates.
const TILE = '<use href="#tile" />';
const FUNNEL = '<use href="#funnel" />';
const FULL_BLEED_GRADIENT =
  '<rect x="-25" y="-25" width="150" height="150" fill="url(#gradient)" />';

// A launcher shows the middle 72 dp of an adaptive icon's 108 dp layers.
const ADAPTIVE_VIEW_BOX = '-25 -25 150 150';

const ARTWORK = {
  roundedLogo: { viewBox: '0 0 100 100', layers: [TILE, FUNNEL] },
  squareLogo: { viewBox: '0 0 100 100', layers: [FULL_BLEED_GRADIENT, FUNNEL] },
  adaptiveBackground: {
    viewBox: ADAPTIVE_VIEW_BOX,
    layers: [FULL_BLEED_GRADIENT],
  },
  adaptiveForeground: { viewBox: ADAPTIVE_VIEW_BOX, layers: [FUNNEL] },
  silhouette: { viewBox: '18 20.5 64 64', layers: [FUNNEL] },
};

/** Renders an `ARTWORK` entry as a resvg image of `size` × `size` pixels. */
const renderArtwork = ({ viewBox, layers }, size) => {
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}" width="${size}" height="${size}">
      <defs>${fs.readFileSync(LOGO_PATH, 'utf8')}</defs>
      ${layers.join('')}
    </svg>`;
  return new Resvg(svg, { font: { loadSystemFonts: false } }).render();
};

module.exports = { ARTWORK, renderArtwork };
