import * as yup from 'yup';
import { createIntegerRule, createListRule, createRuleMessage } from '../../utils';

export const MAX_LINE_COUNT = 200;

/** Its output holds only what the API takes: `{productId, qty}`. */
export const linesRule = createListRule({ max: MAX_LINE_COUNT })
  .min(1, createRuleMessage('noLines'))
  .of(yup.object({ productId: yup.string(), qty: createIntegerRule() }).noUnknown());

/** A form's line keeps its name and last known price, to show until the quote arrives. */
export function toFormLine({ productId, productName, unitPrice, priceSource, qty }) {
  return { productId, productName, unitPrice, priceSource, qty: String(qty) };
}

/** The line of a `product` that the user has just chosen. */
export function createFormLine({ id, name, unitPrice, priceSource }) {
  return toFormLine({ productId: id, productName: name, unitPrice, priceSource, qty: 1 });
}

/** Returns the lines as the API takes them, or null while they are empty or not valid. */
export function parseLines(formLines) {
  return linesRule.isValidSync(formLines) ? linesRule.cast(formLines) : null;
}
