const TEXT_FONTS = {
  400: 'PlusJakartaSans-Regular',
  500: 'PlusJakartaSans-Medium',
  600: 'PlusJakartaSans-SemiBold',
  700: 'PlusJakartaSans-Bold',
};
const DISPLAY_FONT = 'SpaceGrotesk-Bold';

/** The text variants. Neither typeface has Chinese, so Chinese words take the system font. */
export function createTypography(language) {
  const createSystemStyle = (weight) => ({ fontFamily: 'System', fontWeight: String(weight) });
  const createNamedStyle = (fontFamily) => ({ fontFamily, fontWeight: 'normal' });
  const createTextStyle = (weight) =>
    language === 'zh' ? createSystemStyle(weight) : createNamedStyle(TEXT_FONTS[weight]);
  const amountStyle = createNamedStyle(DISPLAY_FONT);
  const titleStyle = language === 'zh' ? createSystemStyle(700) : amountStyle;

  return {
    figure: { ...amountStyle, fontSize: 30, lineHeight: 38, letterSpacing: -0.5 },
    amountLarge: { ...amountStyle, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
    amount: { ...amountStyle, fontSize: 15, lineHeight: 20 },
    title: { ...titleStyle, fontSize: 24, lineHeight: 32, letterSpacing: -0.3 },
    subtitle: { ...titleStyle, fontSize: 18, lineHeight: 24 },
    heading: { ...createTextStyle(600), fontSize: 16, lineHeight: 22 },
    button: { ...createTextStyle(600), fontSize: 15, lineHeight: 20 },
    bodyStrong: { ...createTextStyle(600), fontSize: 14, lineHeight: 20 },
    body: { ...createTextStyle(400), fontSize: 14, lineHeight: 20 },
    label: { ...createTextStyle(600), fontSize: 13, lineHeight: 18 },
    bodySmall: { ...createTextStyle(400), fontSize: 13, lineHeight: 19 },
    captionStrong: { ...createTextStyle(500), fontSize: 12, lineHeight: 16 },
    caption: { ...createTextStyle(400), fontSize: 12, lineHeight: 17 },
    badge: { ...createTextStyle(600), fontSize: 11, lineHeight: 15 },
  };
}
