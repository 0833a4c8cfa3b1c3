const INVISIBLE_OR_SPACE = /[\s\p{Cf}]/gu;
const HYPHENS = /[-\u2010-\u2015\u2212]/g;
const GROUPED_DIGITS = /^[1-9]\d{0,2}(,\d{3})+$/;
const MAINLAND_MOBILE = /^(?:\+86|0086|86)?(1[3-9]\d{9})$/;
const INTERNATIONAL_MOBILE = /^(\+(?!86)[1-9]\d{7,14})$/;

function normalizeText(text) {
  return String(text).normalize('NFKC').replace(INVISIBLE_OR_SPACE, '');
}

function parseDecimal(text) {
  const normalized = normalizeText(text).replace(/。/g, '.').replace(HYPHENS, '-');
  const match = /^([-+]?)¥?(-?)([\d,]*)(?:\.([\d,]*))?元?$/.exec(normalized);
  if (!match || !/\d/.test(normalized) || (match[1] && match[2])) {
    return { errorCode: 'notANumber' };
  }
  const [, leadingSign, innerSign, whole, fraction = ''] = match;
  if (fraction.includes(',') || (whole.includes(',') && !GROUPED_DIGITS.test(whole))) {
    return { errorCode: 'ambiguousNumber' };
  }
  const isNegative = (leadingSign || innerSign) === '-' && /[1-9]/.test(normalized);
  const digits = whole.replace(/,/g, '').replace(/^0+/, '') || '0';
  return { whole: isNegative ? `-${digits}` : digits, fraction };
}

export const isBlank = (text) => normalizeText(text ?? '') === '';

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

/** Parses a typed mobile number. Returns `{value}` as 11 digits or +digits from abroad, or `{errorCode}`. */
export function parseMobileInput(text) {
  const digits = normalizeText(text).replace(HYPHENS, '').replace(/[()]/g, '');
  const match = MAINLAND_MOBILE.exec(digits) ?? INTERNATIONAL_MOBILE.exec(digits);
  return match ? { value: match[1] } : { errorCode: 'invalidMobile' };
}

/** Parses a typed tax ID. Returns `{value}` in upper case, or `{errorCode}`. */
export function parseTaxIdInput(text) {
  const value = normalizeText(text).replace(HYPHENS, '').toUpperCase();
  return /^[0-9A-Z]{8,20}$/.test(value) ? { value } : { errorCode: 'invalidTaxId' };
}
