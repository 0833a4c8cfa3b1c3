import * as yup from 'yup';
import {
  createChoiceRule,
  createIntegerRule,
  createMoneyRule,
  createReasonRule,
  createRuleMessage,
  getToday,
} from '../../utils';
import { clampToToday, getPeriodEnd, getRenewalStart } from './periods';

// The statuses of an approved price that has run, or will run, to the end of its period.
const RENEWABLE_STATUSES = ['inForce', 'upcoming', 'expired'];

export const DEFAULTS_BY_KIND = {
  price: { qty: '1', monthCount: 12 },
  special: { qty: '', monthCount: 3 },
};

export const priceSchema = yup.object({
  kind: createChoiceRule(),
  dealerId: createChoiceRule(),
  productId: createChoiceRule(),
  price: createMoneyRule(),
  qty: createIntegerRule(),
  validFrom: createChoiceRule(),
  validTo: createChoiceRule().test(
    'order',
    createRuleMessage('validToBeforeValidFrom'),
    (validTo, { parent }) => !validTo || validTo >= parent.validFrom,
  ),
  reason: createReasonRule(),
});

export function createPriceValues({ kind = 'price', dealerId = null, productId = null }) {
  const { qty, monthCount } = DEFAULTS_BY_KIND[kind];
  const validFrom = getToday();
  const validTo = getPeriodEnd(validFrom, monthCount);
  return { kind, dealerId, productId, price: '', qty, validFrom, validTo, reason: '' };
}

/** Copies an earlier request. A renewal starts after it; any other keeps what is left of its dates. */
export function copyPriceValues(source) {
  const isRenewal = RENEWABLE_STATUSES.includes(source.status);
  const validFrom = isRenewal ? getRenewalStart(source.validTo) : clampToToday(source.validFrom);
  const defaultEnd = getPeriodEnd(validFrom, DEFAULTS_BY_KIND[source.kind].monthCount);
  return {
    ...createPriceValues(source),
    price: source.price,
    qty: String(source.qty),
    validFrom,
    validTo: source.validTo >= validFrom ? source.validTo : defaultEnd,
    reason: source.reason ?? '',
  };
}
