import {
  expect,
  expectTexts,
  fillFields,
  getButton,
  openListRow,
  openMessage,
  openTile,
} from '../support';
import { openOrderByTotal } from './orders';
import { approveReview } from './steps';
import { PRODUCT } from './story';

/** Ships `qty` of the order that has waited longest. The dealer then confirms the delivery. */
export async function deliverShipment({ warehouseClerk, dealer }, { qty, trackingNumber }) {
  await openTile(warehouseClerk, 'To ship');
  await warehouseClerk.getByRole('button', { name: /SO-\d+-0001/ }).click();
  await fillFields(warehouseClerk, {
    Carrier: 'SF Express',
    'Tracking number': trackingNumber,
    'Quantity of': String(qty),
  });
  await getButton(warehouseClerk, 'Record shipment').click();
  await getButton(warehouseClerk, 'Add event').click();
  await warehouseClerk.getByRole('radio', { name: 'Out for delivery' }).click();
  await fillFields(warehouseClerk, { Place: 'Ningbo' });
  await getButton(warehouseClerk, 'Save').click();
  await expectTexts(warehouseClerk, /^Ningbo · /);

  await openMessage(dealer, /Order shipped.*Unread/);
  await expectTexts(dealer, trackingNumber, 'Out for delivery');
  await getButton(dealer, 'Confirm delivery').click();
  await getButton(dealer, 'Yes, they arrived').click();
  await expectTexts(dealer, 'Delivery confirmed');
}

export async function requestReturn({ dealer, salesperson }, { orderTotal, qty }) {
  await openOrderByTotal(dealer, orderTotal);
  await expectTexts(dealer, 'Completed');
  await getButton(dealer, 'Return goods').click();
  await fillFields(dealer, { Quantity: String(qty), Reason: 'The housings are cracked' });
  const photo = { name: 'photo.png', mimeType: 'image/png', buffer: await dealer.screenshot() };
  const fileChooser = dealer.waitForEvent('filechooser');
  await getButton(dealer, 'Camera').click();
  await (await fileChooser).setFiles(photo);
  await expect(getButton(dealer, 'Remove photo')).toBeVisible();
  await getButton(dealer, 'Request return').click();
  await expectTexts(dealer, 'Return submitted');

  await approveReview(salesperson, 'Return', 'The housings are cracked');
  await expect(getButton(salesperson, 'Enlarge photo')).toBeVisible();
}

export async function receiveReturn({ warehouseClerk, dealer }, credit) {
  await openListRow(warehouseClerk, 'Returns', PRODUCT.name);
  await getButton(warehouseClerk, 'Receive goods').click();
  await getButton(warehouseClerk, 'Receive and credit').click();

  await openMessage(dealer, 'Return credited');
  await expectTexts(dealer, 'After-sales track', credit);
}
