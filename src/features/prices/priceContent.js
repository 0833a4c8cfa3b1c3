import { i18n } from '../../i18n';
import { compareMoney, formatDate } from '../../utils';

const EXPIRY_NOTICE_DAYS = 30;

const translatePriceKey = (key, values) => i18n.t(key, { ns: 'prices', ...values });

/** '10.64% off', '5.00% above list' or 'Same as list'. */
export function describeDiscount(discountPercent) {
  const keysBySign = { 1: 'discount.off', 0: 'discount.none', '-1': 'discount.aboveList' };
  const key = keysBySign[compareMoney(discountPercent, '0')];
  return translatePriceKey(key, { percent: discountPercent.replace('-', '') });
}

/** '60 of 100 left', 'quota of 100 pcs', 'from 10 pcs', or nothing for a minimum of 1. */
export function describeQuantity({ kind, status, qty, remainingQty, unit }) {
  if (kind === 'special') {
    const isOpen = status === 'inForce';
    return translatePriceKey(isOpen ? 'quotaLeft' : 'quotaOf', { qty, remainingQty, unit });
  }
  return qty > 1 ? translatePriceKey('fromMinimum', { qty, unit }) : undefined;
}

export const describePeriod = ({ validFrom, validTo }) =>
  `${formatDate(validFrom)} – ${formatDate(validTo)}`;

export const isExpiringSoon = (daysLeft) => daysLeft >= 0 && daysLeft <= EXPIRY_NOTICE_DAYS;

/** 'Expires in 12 days', 'Valid to 31 Dec 2027' or 'Expired 2 Jan 2027'. */
export function describeExpiry({ validTo, daysLeft }) {
  if (!isExpiringSoon(daysLeft)) {
    return translatePriceKey(daysLeft < 0 ? 'expiry.expired' : 'expiry.validTo', { validTo });
  }
  const key = ['expiry.today', 'expiry.tomorrow'][daysLeft] ?? 'expiry.inDays';
  return translatePriceKey(key, { dayCount: daysLeft });
}
