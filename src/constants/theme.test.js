import { PALETTES, TONES } from './theme';

const MIN_TEXT_CONTRAST = 4.5;

/** WCAG 2 relative luminance of a `#RRGGBB` colour. */
const computeLuminance = color => {
  const [red, green, blue] = color.match(/\w\w/g).map(hex => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

const computeContrast = (...colors) => {
  const luminances = colors.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
};

describe.each(Object.entries(PALETTES))('in the %s palette', (_, colors) => {
  test.each(Object.keys(TONES))('the %s tone has readable text', tone => {
    const { fill, content } = TONES[tone];

    expect(
      computeContrast(colors[fill], colors[content]),
    ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test.each(colors.brandGradient)(
    'text is readable on the gradient stop %s',
    stop => {
      expect(computeContrast(stop, colors.onBrand)).toBeGreaterThanOrEqual(
        MIN_TEXT_CONTRAST,
      );
    },
  );
});
