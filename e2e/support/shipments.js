import { getButton, getTextbox } from './controls';
import { createDigits, createOrder } from './factories';
import { openListRow } from './navigation';

/** Submits an order for `qty` of the company's product, and ships `shippedQty` of it. */
export async function createShipment(admin, company, { qty = 10, shippedQty = qty } = {}) {
  const order = await createOrder(company, { qty });
  return admin.api.post('/shipments', {
    orderId: order.id,
    carrier: 'SF Express',
    trackingNo: `SF${createDigits(10)}`,
    lines: [{ productId: company.product.id, qty: shippedQty }],
  });
}

/** Requests a return as the company's dealer user. */
export function createReturn({ dealerUser, product }, shipment, qty) {
  const body = { orderId: shipment.orderId, productId: product.id, qty, reason: 'Arrived damaged' };
  return dealerUser.api.post('/returns', body);
}

export async function createApprovedReturn(company, shipment, qty) {
  const record = await createReturn(company, shipment, qty);
  await company.salesperson.api.post(`/processes/${record.processId}/approve`);
  return record;
}

/** Opens the return form of the shipment's order and fills it in. */
export async function fillReturnForm(page, shipment, qty) {
  await openListRow(page, 'Orders', shipment.orderNo);
  await getButton(page, 'Return goods').click();
  await getTextbox(page, 'Quantity').fill(String(qty));
  await getTextbox(page, 'Reason').fill('The screens are cracked');
}
