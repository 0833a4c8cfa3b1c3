const INVISIBLE_OR_SPACE = /[\s\p{Cf}]/gu;
const HYPHENS = /[-‐-―−]/g;
const GROUPED_DIGITS = /^[1-9]\d{0,2}(,\d{3})+$/;

function normaliseText(text) {
  return String(text).normalize('NFKC').replace(INVISIBLE_OR_SPACE, '');
}

function parseDecimal(text) {
  const normalised = normaliseText(text).replace(/。/g, '.').replace(HYPHENS, '-');
  const match = /^([-+]?)¥?(-?)([\d,]*)(?:\.([\d,]*))?$/.exec(normalised);
  if (!match || !/\d/.test(normalised) || (match[1] && match[2])) {
    return { errorCode: 'notANumber' };
  }
  const [, leadingSign, innerSign, whole, fraction = ''] = match;
  if (fraction.includes(',') || (whole.includes(',') && !GROUPED_DIGITS.test(whole))) {
    return { errorCode: 'ambiguousNumber' };
  }
  const isNegative = (leadingSign || innerSign) === '-' && /[1-9]/.test(normalised);
  const digits = whole.replace(/,/g, '').replace(/^0+/, '') || '0';
  return { whole: isNegative ? `-${digits}` : digits, fraction };
}

export const isBlank = (text) => normaliseText(text ?? '') === '';

/** Parses a typed amount. Returns `{value}` as a string with 2 decimals, or `{errorCode}`. */
export function parseMoneyInput(text) {
  const { whole, fraction, errorCode } = parseDecimal(text);
  if (errorCode) {
    return { errorCode };
  }
  if (fraction.length > 2) {
    return { errorCode: 'tooManyDecimals' };
  }
  return { value: `${whole}.${fraction.padEnd(2, '0')}` };
}

/** Parses a typed whole number. Returns `{value}` as a number, or `{errorCode}`. */
export function parseIntegerInput(text) {
  const { whole, fraction, errorCode } = parseDecimal(text);
  if (errorCode) {
    return { errorCode };
  }
  // '1.000' could mean one or one thousand, so a fraction is refused even when it is zero.
  return fraction ? { errorCode: 'notAnInteger' } : { value: Number(whole) };
}

/** Parses a typed mobile number. Returns `{value}` as 11 digits, or `{errorCode}`. */
export function parseMobileInput(text) {
  const digits = normaliseText(text).replace(HYPHENS, '').replace(/[()]/g, '');
  const match = /^(?:\+86|0086|86)?(1\d{10})$/.exec(digits);
  return match ? { value: match[1] } : { errorCode: 'invalidMobile' };
}

/** Parses a typed tax ID. Returns `{value}` in upper case, or `{errorCode}`. */
export function parseTaxIdInput(text) {
  const value = normaliseText(text).replace(HYPHENS, '').toUpperCase();
  return /^[0-9A-Z]{8,20}$/.test(value) ? { value } : { errorCode: 'invalidTaxId' };
}
