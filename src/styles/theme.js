import { PixelRatio, Platform } from 'react-native';

export const palette = {
  accent: '#F7941E',
  accentText: '#A85400',
  tint: '#FFF5ED',
  ink: '#2B2B2B',
  muted: '#636E72',
  paper: '#FFFFFF',
  ground: '#F6F6F6',
  hairline: '#F0F0F0',
  track: '#E2E2E2',
  outline: '#909090',
  good: '#0F7049',
  goodTint: '#E8F4EF',
  bad: '#C42021',
  badTint: '#FFEEEE',
  scrim: 'rgba(0, 0, 0, 0.5)',
};

export const tones = {
  accent: { color: palette.accentText, fill: palette.tint },
  good: { color: palette.good, fill: palette.goodTint },
  bad: { color: palette.bad, fill: palette.badTint },
  muted: { color: palette.muted, fill: palette.ground },
  ink: { color: palette.ink, fill: palette.paper },
  inverse: { color: palette.paper, fill: palette.ink },
};

export const radius = { badge: 6, card: 12, sheet: 20, head: 30 };

export const TOUCH_TARGET = 48;
export const COLUMN_WIDTH = 560;
// Without these, a Modal turns a sideways iPhone's screen upright.
export const ORIENTATIONS = ['portrait', 'landscape'];
export const SOFT_SHADOW = '0 0 6px rgba(0, 0, 0, 0.12)';

// Lato has no Japanese. A browser must be told the kind of font to fall back to.
export const fonts = Platform.select({
  web: {
    regular: { fontFamily: 'Lato-Regular, sans-serif' },
    bold: { fontFamily: 'Lato-Bold, sans-serif', fontWeight: 'bold' },
  },
  default: {
    regular: { fontFamily: 'Lato-Regular' },
    bold: { fontFamily: 'Lato-Bold' },
  },
});

// A phone scales text by itself; a browser does so only for sizes in rem.
const scalable = size => (Platform.OS === 'web' ? `${size / 16}rem` : size);

const face = (font, size, line) => ({
  ...font,
  fontSize: scalable(size),
  lineHeight: scalable(line),
});

export const type = {
  display: face(fonts.bold, 28, 36),
  title: face(fonts.bold, 22, 28),
  heading: face(fonts.bold, 18, 24),
  body: face(fonts.regular, 16, 23),
  detail: face(fonts.regular, 14, 20),
  // For cells of a grid or tab bar, which cannot widen when text does.
  fixed: { ...fonts.regular, fontSize: 13, lineHeight: 18 },
  fixedLarge: { ...fonts.bold, fontSize: 17, lineHeight: 22 },
};

/** A width that grows with the text size, so that a row wraps sooner for large text. */
export const besideText = width =>
  Platform.OS === 'web' ? scalable(width) : width * PixelRatio.getFontScale();
