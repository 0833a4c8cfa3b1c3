// Each file holds one weight. Neither typeface has Chinese, so the phone draws those characters in
// its own font.
const createFontStyle = (fontFamily) => ({ fontFamily, fontWeight: 'normal' });
const REGULAR = createFontStyle('PlusJakartaSans-Regular');
const MEDIUM = createFontStyle('PlusJakartaSans-Medium');
const SEMIBOLD = createFontStyle('PlusJakartaSans-SemiBold');
const DISPLAY = createFontStyle('SpaceGrotesk-Bold');

export const MAX_FONT_SCALE = 1.6;

/** The text variants. */
export const typography = {
  figure: { ...DISPLAY, fontSize: 30, lineHeight: 38, letterSpacing: -0.5 },
  amountLarge: { ...DISPLAY, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  amount: { ...DISPLAY, fontSize: 15, lineHeight: 20 },
  title: { ...DISPLAY, fontSize: 24, lineHeight: 32, letterSpacing: -0.3 },
  subtitle: { ...DISPLAY, fontSize: 18, lineHeight: 24 },
  heading: { ...SEMIBOLD, fontSize: 16, lineHeight: 22 },
  button: { ...SEMIBOLD, fontSize: 15, lineHeight: 20 },
  bodyStrong: { ...SEMIBOLD, fontSize: 14, lineHeight: 20 },
  body: { ...REGULAR, fontSize: 14, lineHeight: 20 },
  label: { ...SEMIBOLD, fontSize: 13, lineHeight: 18 },
  bodySmall: { ...REGULAR, fontSize: 13, lineHeight: 19 },
  captionStrong: { ...MEDIUM, fontSize: 12, lineHeight: 16 },
  caption: { ...REGULAR, fontSize: 12, lineHeight: 17 },
  badge: { ...SEMIBOLD, fontSize: 11, lineHeight: 15 },
};
