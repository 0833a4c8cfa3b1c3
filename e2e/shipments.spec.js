import {
  chooseMenuAction,
  createOrder,
  createProduct,
  createShipment,
  createUser,
  expect,
  getButton,
  getTextbox,
  getVisibleText,
  openListRow,
  openOrder,
  openTile,
  searchList,
  signInUser,
  test,
} from './support';

async function openAsWarehouse(page, admin, tileLabel, orderNumber) {
  await signInUser(page, await createUser(admin, 'warehouse'));
  await openTile(page, tileLabel);
  // The warehouse also sees the orders of other tests.
  await searchList(page.getByPlaceholder(/order/), orderNumber);
  await expect(page.getByRole('button', { name: /SO-\d/ })).toHaveCount(1);
  await page.getByRole('button', { name: orderNumber }).click();
}

test('ships part of a waiting order', async ({ page, admin, company, openSignedInPage }) => {
  const order = await createOrder(company, { qty: 10 });
  await openAsWarehouse(page, admin, 'To ship', order.no);

  await getTextbox(page, 'Carrier').fill('Deppon');
  await getTextbox(page, 'Tracking number').fill('dpk 3001');
  await getTextbox(page, /^Quantity of/).fill('6');
  await getButton(page, 'Record shipment').click();
  await expect(getVisibleText(page, 'DPK3001')).toBeVisible();

  const dealerPage = await openSignedInPage(company.dealerUser);
  await openOrder(dealerPage, order);
  await expect(dealerPage.getByText('6 of 10 shipped')).toBeVisible();
});

test('keeps the quantity and the error of a line that scrolls out of the form', async ({
  page,
  admin,
  company,
}) => {
  const products = await Promise.all(
    Array.from({ length: 60 }, () => createProduct(admin, company.productLine)),
  );
  const lines = products.map(({ id }) => ({ productId: id, qty: 1 }));
  const order = await createOrder(company, { lines });
  await openAsWarehouse(page, admin, 'To ship', order.no);
  await getTextbox(page, 'Carrier').fill('Deppon');
  await getTextbox(page, 'Tracking number').fill('DPK3002');
  const quantityInput = getTextbox(page, `Quantity of ${order.lines[49].productName}`);
  await expect(async () => {
    await getTextbox(page, /^Quantity of/)
      .last()
      .scrollIntoViewIfNeeded();
    await quantityInput.fill('2', { timeout: 500 });
  }).toPass();
  await getTextbox(page, 'Carrier').click();
  await expect(quantityInput).toBeHidden();

  await getButton(page, 'Record shipment').click();

  await expect(page.getByText('Enter 1 or less.')).toBeInViewport();
  await expect(quantityInput).toHaveValue('2');
});

test('adds a logistics event to the timeline', async ({ page, admin, company }) => {
  const shipment = await createShipment(admin, company);
  await openAsWarehouse(page, admin, 'Shipments', shipment.orderNo);

  await getButton(page, 'Add event').click();
  await page.getByRole('radio', { name: 'Out for delivery' }).click();
  await getTextbox(page, 'Place').fill('Yinzhou');
  await getButton(page, 'Save').click();

  await expect(page.getByText(/^Yinzhou · /)).toBeVisible();
});

test('returns the order to confirmed when its shipment is voided', async ({
  page,
  admin,
  company,
}) => {
  const shipment = await createShipment(admin, company);
  await openAsWarehouse(page, admin, 'Shipments', shipment.orderNo);

  await chooseMenuAction(page, /^Void shipment/);
  await getTextbox(page, 'Reason').fill('Wrong order');
  await getButton(page, 'Void shipment').click();

  await expect(getVisibleText(page, 'Voided')).toBeVisible();
  expect((await admin.api.get(`/orders/${shipment.orderId}`)).status).toBe('confirmed');
});

test('completes the order when the dealer confirms delivery', async ({ page, admin, company }) => {
  const shipment = await createShipment(admin, company);
  await signInUser(page, company.dealerUser);
  await openListRow(page, 'Shipments', shipment.carrier);

  await getButton(page, 'Confirm delivery').click();
  await getButton(page, 'Yes, they arrived').click();

  await expect(getVisibleText(page, 'Delivery confirmed')).toBeVisible();
  expect((await admin.api.get(`/orders/${shipment.orderId}`)).status).toBe('completed');
});

test('lets the salesperson close a remainder', async ({ page, admin, company }) => {
  const shipment = await createShipment(admin, company, { qty: 10, shippedQty: 6 });
  await signInUser(page, company.salesperson);
  await openListRow(page, 'Orders', shipment.orderNo);

  await getButton(page, 'Close remainder').click();
  await getTextbox(page, 'Reason').fill('No longer needed');
  await getButton(page.getByRole('dialog'), 'Close remainder').click();

  await expect(page.getByText('6 of 10 shipped · 4 closed')).toBeVisible();
});
