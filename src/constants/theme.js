import { Platform } from 'react-native';

const SHARED_COLORS = {
  /** For shapes only. Text uses `primaryText`. */
  primary: '#E94057',
  /** A fill under `onBrand` text. */
  primaryFill: '#C92A42',
  brandGradient: ['#D6304B', '#8A2387'],
  onBrand: '#FFFFFF',
  onBrandTrack: '#FFFFFF47',
  /** Text on an `onBrand` fill. */
  brandText: '#8A2387',
  transparent: 'transparent',
};

export const PALETTES = {
  light: {
    ...SHARED_COLORS,
    background: '#FFFFFF',
    backgroundGradient: ['#FFF0F3', '#FFFFFF', '#F3EFFF'],
    card: '#FFFFFF',
    surface: '#F5F5F7',
    border: '#E8E8EC',
    control: '#8E8E99',
    text: '#1A1A1A',
    mutedText: '#5B5B66',
    primaryText: '#C92A42',
    primaryTint: '#FFF0F3',
    lockGradient: ['#FFF0F3', '#FFF0F3', '#FFF0F300'],
    accent: '#8A2387',
    accentTint: '#F6EEFA',
    success: '#13795B',
    successTint: '#E6F6F0',
    warning: '#8A5A00',
    warningTint: '#FFF4DC',
    snackbar: '#1A1A1A',
    snackbarAction: '#FF8798',
  },
  dark: {
    ...SHARED_COLORS,
    background: '#141416',
    backgroundGradient: ['#2A181D', '#141416', '#1F1726'],
    card: '#1E1E21',
    surface: '#262628',
    border: '#333338',
    control: '#74747E',
    text: '#F5F5F7',
    mutedText: '#B4B4BE',
    primaryText: '#FF8798',
    primaryTint: '#3A2026',
    lockGradient: ['#3A2026', '#3A2026', '#3A202600'],
    accent: '#E0A3E6',
    accentTint: '#33223A',
    success: '#5FD4AA',
    successTint: '#17332A',
    warning: '#F2C265',
    warningTint: '#3A2E14',
    snackbar: '#38383E',
    snackbarAction: '#FF9DAB',
  },
};

/** Pairs of palette names with at least 4.5:1 contrast. */
export const TONES = {
  plain: { fill: 'card', content: 'text' },
  neutral: { fill: 'surface', content: 'mutedText' },
  primary: { fill: 'primaryTint', content: 'primaryText' },
  solid: { fill: 'primaryFill', content: 'onBrand' },
  inverse: { fill: 'onBrand', content: 'brandText' },
  accent: { fill: 'accentTint', content: 'accent' },
  success: { fill: 'successTint', content: 'success' },
  warning: { fill: 'warningTint', content: 'warning' },
};

export const SPACE = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
};

export const RADIUS = { tile: 14, control: 16, card: 24, full: 999 };

export const SIZE = { touchTarget: 44, button: 54 };

export const BRAND_SHADOW = '0 8px 20px #8A238738';

// Roboto is Android's default, and naming it there would lose its medium weight.
const fontFamily = Platform.select({ ios: 'Avenir Next' });

/** The largest factor by which the phone's text size setting scales text. */
export const MAX_FONT_SCALE = 2;

const defineText = (fontSize, lineHeight, fontWeight) => ({
  fontFamily,
  fontSize,
  lineHeight,
  fontWeight,
});

export const TEXT_STYLES = {
  title: { ...defineText(30, 37, '700'), letterSpacing: -0.4 },
  subtitle: defineText(22, 28, '700'),
  heading: defineText(18, 24, '700'),
  button: defineText(16, 22, '700'),
  body: defineText(15, 22, '400'),
  strong: defineText(15, 21, '700'),
  label: defineText(14, 19, '500'),
  caption: defineText(13, 18, '400'),
  captionStrong: defineText(13, 18, '700'),
  overline: {
    ...defineText(12, 16, '700'),
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  tag: defineText(12, 16, '700'),
  small: defineText(11, 15, '500'),
};
