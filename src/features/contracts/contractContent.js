import { compareMoney } from '../../utils';

/** Formats the contract amount less the orders' sum. Returns undefined when they are equal. */
export function describeDifference(difference, t) {
  const sign = compareMoney(difference, '0');
  if (sign === 0) {
    return undefined;
  }
  return t(sign > 0 ? 'aboveOrders' : 'belowOrders', { amount: difference.replace('-', '') });
}
