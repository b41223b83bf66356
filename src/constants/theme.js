export const LIGHT_COLORS = {
  background: '#f6efe7',
  surface: '#fffaf5',
  surfaceMuted: '#f3e7d9',
  surfaceRaised: '#fffaf5',
  badge: '#f3e7d9',
  border: '#eadbce',
  track: '#e8d8c6',
  text: '#1f140f',
  textMuted: '#6f5a4b',
  accent: '#86552f',
  primary: '#2f1d14',
  onPrimary: '#fff9f1',
  success: '#3f6f45',
  successMuted: '#e6f0e3',
  danger: '#a0402f',
  dangerMuted: '#f9e5df',
  star: '#b07f24',
};

export const DARK_COLORS = {
  background: '#140d0a',
  surface: '#211611',
  surfaceMuted: '#2e2019',
  surfaceRaised: '#634734',
  // Translucent, so that it lightens a hero card's gradient as much as a flat surface.
  badge: 'rgba(255, 249, 241, 0.1)',
  border: '#3d2b21',
  track: '#463226',
  text: '#f8efe6',
  textMuted: '#c4ae9b',
  accent: '#e0a868',
  primary: '#e9c79f',
  onPrimary: '#1d130f',
  success: '#8fc595',
  successMuted: '#1f2e20',
  danger: '#f09a88',
  dangerMuted: '#3a1d17',
  star: '#e0a868',
};

/** Colors that are the same in both themes. */
export const FIXED_COLORS = {
  heroGlow: '#573d28',
  heroStart: '#2f1d14',
  heroEnd: '#1d130f',
  heroOverlay: 'rgba(255, 249, 241, 0.1)',
  scrimClear: 'rgba(20, 13, 10, 0)',
  scrim: 'rgba(20, 13, 10, 0.6)',
  scrimDense: 'rgba(20, 13, 10, 0.94)',
  paper: '#fffaf5',
  gold: '#d6a26a',
};

// Android selects a weight by family name, so no style sets `fontWeight`.
export const FONTS = {
  serif: 'PlayfairDisplay_700Bold',
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
};

const serif = { fontFamily: FONTS.serif, fontVariant: ['lining-nums'] };
const tabular = { fontFamily: FONTS.semibold, fontVariant: ['tabular-nums'] };

export const TYPOGRAPHY = {
  display: { ...serif, fontSize: 34, lineHeight: 42 },
  title: { ...serif, fontSize: 24, lineHeight: 31 },
  heading: { ...serif, fontSize: 19, lineHeight: 25 },
  lesson: { fontFamily: FONTS.regular, fontSize: 17, lineHeight: 27 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 23 },
  bodyStrong: { fontFamily: FONTS.semibold, fontSize: 16, lineHeight: 22 },
  small: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20 },
  smallStrong: { fontFamily: FONTS.semibold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 17 },
  captionStrong: { fontFamily: FONTS.semibold, fontSize: 12, lineHeight: 17 },
  overline: {
    fontFamily: FONTS.semibold,
    fontSize: 12,
    lineHeight: 17,
    letterSpacing: 1.1,
    textTransform: 'uppercase',
  },
  number: { ...tabular, fontSize: 24, lineHeight: 30 },
  readout: { ...tabular, fontSize: 42, lineHeight: 50 },
  readoutLarge: { ...tabular, fontSize: 72, lineHeight: 82 },
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 };
export const PAGE_MARGIN = 20;
export const RADIUS = { inner: 14, card: 20, hero: 28, full: 999 };
export const TOUCH_TARGET_SIZE = 44;
export const MOTION_DURATION_MS = 220;
