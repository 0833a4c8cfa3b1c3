const gradientColors = {
  gradientStart: '#6A3BE6',
  gradientEnd: '#3E1C9E',
  onGradient: '#FFFFFF',
  onGradientSecondary: '#E2D9FF',
  onGradientContainer: 'rgba(255, 255, 255, 0.16)',
};

/**
 * A `tone` prop names a colour here. The tones primary, success, warning, error, info and neutral
 * also have a container colour, which they are drawn on.
 */
export const lightColors = {
  ...gradientColors,
  background: '#F7F6FB',
  surface: '#FFFFFF',
  outline: '#E9E6F2',
  controlOutline: '#D5D0E4',
  text: '#15121F',
  secondary: '#5F5B72',
  primary: '#5B2FD6',
  onPrimary: '#FFFFFF',
  primaryContainer: '#EFEAFC',
  primaryMuted: '#BDACEF',
  success: '#14733A',
  successContainer: '#E6F6EC',
  warning: '#9A4A06',
  warningContainer: '#FEF3DF',
  warningFill: '#D97706',
  error: '#B91C1C',
  errorContainer: '#FDECEC',
  info: '#0B6680',
  infoContainer: '#E3F4F9',
  neutral: '#5F5B72',
  neutralContainer: '#EFEDF5',
  inverse: '#15121F',
  onInverse: '#F4F2F9',
  inversePrimary: '#C9B9FF',
  count: '#C81E1E',
  onCount: '#FFFFFF',
};

export const darkColors = {
  ...gradientColors,
  background: '#0F0C17',
  surface: '#1A1526',
  outline: '#2A2339',
  controlOutline: '#40365A',
  text: '#F4F2F9',
  secondary: '#A9A3BB',
  primary: '#B19BFA',
  onPrimary: '#17102E',
  primaryContainer: '#2A2050',
  primaryMuted: '#5C4E8C',
  success: '#5FD98A',
  successContainer: '#14301F',
  warning: '#FBBF4D',
  warningContainer: '#372710',
  warningFill: '#FBBF4D',
  error: '#F98B8B',
  errorContainer: '#3A171A',
  info: '#5CCFEA',
  infoContainer: '#102D36',
  neutral: '#A9A3BB',
  neutralContainer: '#262033',
  inverse: '#352C4B',
  onInverse: '#F4F2F9',
  inversePrimary: '#C9B9FF',
  count: '#C81E1E',
  onCount: '#FFFFFF',
};

export const spacing = { none: 0, xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radius = { field: 12, button: 14, card: 16, headline: 20, sheet: 24, pill: 999 };

export const shadows = {
  card: '0 1px 3px rgba(21, 18, 31, 0.05)',
  floating: '0 6px 18px rgba(21, 18, 31, 0.22)',
};

export const MIN_TOUCH_SIZE = 44;
