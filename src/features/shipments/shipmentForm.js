import * as yup from 'yup';
import { createIntegerRule, createTextRule, isBlank, parseIntegerInput } from '../../utils';

// The form keys quantities by product id: the request omits the lines that do not ship, and the
// order's lines can change while the form is open.
export const getQuantityName = (productId) => `quantities.${productId}`;

const mapLines = (lines, getValue) =>
  Object.fromEntries(lines.map((line) => [line.productId, getValue(line)]));

export const getRemainingQuantities = (lines) =>
  mapLines(lines, (line) => String(line.remainingQty));

export const getZeroQuantities = (lines) => mapLines(lines, () => '0');

const isZeroQuantity = (text) => isBlank(text) || parseIntegerInput(text).value === 0;

export const countShippedLines = (lines, quantities) =>
  lines.filter((line) => !isZeroQuantity(quantities[line.productId])).length;

export function createShipmentSchema(lines) {
  const createQuantityRule = (line) =>
    createIntegerRule({ min: 0, max: line.remainingQty, isOptional: true });
  return yup.object({
    carrier: createTextRule(),
    trackingNo: createTextRule({ max: 40 }),
    quantities: yup.object(mapLines(lines, createQuantityRule)),
  });
}

export function toShipmentBody({ orderId, lines }, { quantities, ...values }) {
  const shippedLines = lines
    .map(({ productId }) => ({ productId, qty: quantities[productId] }))
    .filter((line) => line.qty > 0);
  return { ...values, orderId, lines: shippedLines };
}

/** Renames the server's errors for `body.lines` to the fields of the form. */
export function toFormErrors(fieldErrors, body) {
  const toFieldName = (path) =>
    path.replace(/^lines\.(\d+)\..+/, (_, index) => getQuantityName(body.lines[index].productId));
  return Object.fromEntries(
    Object.entries(fieldErrors).map(([path, error]) => [toFieldName(path), error]),
  );
}
