import { PixelRatio, Platform } from 'react-native';

// For letters that our cut of Inter lacks. A phone takes those from its own font unasked.
const FALLBACK = Platform.OS === 'web' ? ', sans-serif' : '';
export const FONTS = { regular: `Inter_500Medium${FALLBACK}`, bold: `Inter_700Bold${FALLBACK}` };

/** How far the user's text size may enlarge each kind, so that a long word still fits a line. */
export const mostGrowth = (kind) => ({ hero: 1, figure: 1.5, title: 1.4 })[kind] ?? 2;

// A phone scales points by the user's text size; a browser does so only for rem.
const scalable = (points, kind) =>
  Platform.OS === 'web' ? `min(${points / 16}rem, ${points * mostGrowth(kind)}px)` : points;

/** A width that grows with the user's text size, as far as Text does. */
export const textWidth = (points) =>
  scalable(Platform.OS === 'web' ? points : points * Math.min(2, PixelRatio.getFontScale()));

const sized = (size, lineHeight, kind) => ({
  fontFamily: FONTS.regular,
  fontSize: scalable(size, kind),
  lineHeight: scalable(lineHeight, kind),
});

export const TYPE = {
  // Already as large as the narrowest phone allows, so it does not grow.
  hero: { fontFamily: FONTS.regular, fontSize: 92, lineHeight: 104, letterSpacing: -3 },
  figure: sized(30, 36, 'figure'),
  title: sized(29, 36, 'title'),
  value: sized(19, 25),
  heading: sized(18, 24),
  row: sized(17, 22),
  body: sized(16, 22),
  label: sized(14, 19),
  caption: sized(13, 18),
  tiny: sized(11, 15),
};
