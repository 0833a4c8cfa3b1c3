/** Whether the return ended without a credit. */
export const isDeclined = ({ state }) => ['rejected', 'withdrawn', 'cancelled'].includes(state);

/** The product and the quantity that `amount` is for: 'Touch panel 7" × 6'. */
export const describeGoods = ({ productName, qty, receivedQty }, t) =>
  t('productTimesQty', { productName, qty: receivedQty ?? qty });
