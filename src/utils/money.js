import { i18n } from '../i18n';

const MINUS_SIGN = '−';
const MIN_ABBREVIATED_CENTS = 100_000_000n;
const COMPACT_UNITS = {
  en: [
    { yuan: 1_000_000n, suffix: 'M' },
    { yuan: 1_000_000_000n, suffix: 'B' },
  ],
  zh: [
    { yuan: 10_000n, suffix: '万' },
    { yuan: 100_000_000n, suffix: '亿' },
  ],
};

/** Parses a decimal string with at most 2 places into exact cents. */
function parseCents(amount) {
  const [whole, fraction = ''] = String(amount).split('.');
  return BigInt(whole + fraction.padEnd(2, '0').slice(0, 2));
}

const divideHalfUp = (dividend, divisor) => (dividend + divisor / 2n) / divisor;

function formatHundredths(hundredths) {
  return `${groupDigits(hundredths / 100n)}.${String(hundredths % 100n).padStart(2, '0')}`;
}

function formatWithSign(amount, formatMagnitude, isSigned = false) {
  if (amount === null || amount === undefined) {
    return '—';
  }
  const cents = parseCents(amount);
  if (cents < 0n) {
    return `${MINUS_SIGN}¥${formatMagnitude(-cents)}`;
  }
  return `${isSigned && cents > 0n ? '+' : ''}¥${formatMagnitude(cents)}`;
}

const formatWholeYuan = (cents) => groupDigits(divideHalfUp(cents, 100n));

function abbreviateCents(cents) {
  if (cents < MIN_ABBREVIATED_CENTS) {
    return formatWholeYuan(cents);
  }
  const [smallUnit, largeUnit] = COMPACT_UNITS[i18n.language];
  const roundedYuan = (divideHalfUp(cents, smallUnit.yuan) * smallUnit.yuan) / 100n;
  const unit = roundedYuan >= largeUnit.yuan ? largeUnit : smallUnit;
  return formatHundredths(divideHalfUp(cents, unit.yuan)).replace(/\.?0+$/, '') + unit.suffix;
}

/** 1234567 gives '1,234,567'. Takes a number or a decimal string. */
export function groupDigits(value) {
  return String(value).replace(/\d+/, (digits) => digits.replace(/\B(?=(\d{3})+$)/g, ','));
}

/** '1234.5' gives '¥1,234.50', or '+¥1,234.50' with `isSigned`. */
export function formatMoney(amount, { isSigned = false } = {}) {
  return formatWithSign(amount, formatHundredths, isSigned);
}

/** For summaries: '1284600.40' gives '¥1,284,600'. */
export function formatWholeMoney(amount) {
  return formatWithSign(amount, formatWholeYuan);
}

/** For summaries: whole yuan below one million, then '¥3.42M' or '¥342万'. */
export function formatCompactMoney(amount) {
  return formatWithSign(amount, abbreviateCents);
}

/** Compares two decimal strings exactly. Returns -1, 0 or 1. */
export function compareMoney(left, right) {
  return Math.sign(Number(parseCents(left) - parseCents(right)));
}

export function isPositiveMoney(amount) {
  return compareMoney(amount ?? '0', '0') > 0;
}
