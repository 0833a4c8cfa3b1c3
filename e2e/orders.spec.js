import {
  createCompany,
  createOrder,
  expect,
  fillOrderForm,
  getButton,
  getQuantityInput,
  getTextbox,
  getVisibleText,
  openOrder,
  openTile,
  signInUser,
  test,
} from './support';

const listOrders = async ({ dealerUser }) => (await dealerUser.api.get('/orders')).items;

test('a reorder takes two taps from Workbench', async ({ page, company }) => {
  const order = await createOrder(company, { qty: 7 });
  await signInUser(page, company.dealerUser);

  await getButton(page, `Reorder ${order.no}`).click();
  await getButton(page, 'Submit order').click();

  await expect(getVisibleText(page, 'Waiting to ship')).toBeVisible();
  expect((await listOrders(company)).map(({ total }) => total)).toEqual(['700.00', '700.00']);
});

test('a saved draft is edited and submitted as the same order', async ({ page, company }) => {
  await signInUser(page, company.dealerUser);
  await fillOrderForm(page, company.product, 5);
  await getButton(page, 'Save draft').click();

  await getButton(page, 'Edit and submit').click();
  await getQuantityInput(page, company.product).fill('８');
  await getButton(page, 'Submit order').click();

  await expect(getVisibleText(page, 'Waiting to ship')).toBeVisible();
  expect(await listOrders(company)).toMatchObject([{ status: 'confirmed', total: '800.00' }]);
});

test('a changed price is shown before the order is placed', async ({ page, admin, company }) => {
  await signInUser(page, company.dealerUser);
  await fillOrderForm(page, company.product, 5);
  await expect(getVisibleText(page, '¥500.00').last()).toBeVisible();
  await admin.api.patch(`/products/${company.product.id}`, { listPrice: '120.00' });

  await getButton(page, 'Submit order').click();

  await expect(page.getByText('The total is now ¥600.00')).toBeVisible();
  expect(await listOrders(company)).toEqual([]);
});

test('a salesperson cancels a confirmed order with a reason', async ({ page, company }) => {
  const order = await createOrder(company);
  await signInUser(page, company.salesperson);
  await openOrder(page, order);

  await getButton(page, 'Cancel order').click();
  await getTextbox(page, 'Reason').fill('Entered twice');
  await getButton(page.getByRole('dialog'), 'Cancel order').click();

  await expect(getVisibleText(page, 'Cancelled')).toBeVisible();
});

test("a dealer's list holds no other dealer's order", async ({ page, admin, company }) => {
  const ownOrder = await createOrder(company);
  await createOrder(await createCompany(admin));
  await signInUser(page, company.dealerUser);

  await openTile(page, 'Orders');

  await expect(page.getByRole('button', { name: /^SO-/ })).toHaveText([new RegExp(ownOrder.no)]);
});

/** Submits an order that the server saves, and whose response never arrives. */
async function submitOrderAndLoseResponse(page, company) {
  await signInUser(page, company.dealerUser);
  await fillOrderForm(page, company.product, 30);
  const loseResponse = async (route) => {
    await route.fetch();
    await route.abort();
  };
  await page.route('**/api/orders', loseResponse, { times: 1 });
  await getButton(page, 'Submit order').click();
  await expect(getButton(page, 'Retry')).toBeVisible();
}

test('an edit after a lost response makes no second order', async ({ page, company }) => {
  await submitOrderAndLoseResponse(page, company);

  await getQuantityInput(page, company.product).fill('5');
  await getButton(page, 'Submit order').click();
  await getButton(page, 'View').click();

  await expect(getVisibleText(page, 'Waiting to ship')).toBeVisible();
  expect(await listOrders(company)).toHaveLength(1);
});

test('Retry after a lost response makes no second order', async ({ page, company }) => {
  await submitOrderAndLoseResponse(page, company);

  await getButton(page, 'Retry').click();

  await expect(getVisibleText(page, 'Waiting to ship')).toBeVisible();
  expect(await listOrders(company)).toHaveLength(1);
});

test('offline, the list shows cached orders under the banner', async ({ page, company }) => {
  const order = await createOrder(company);
  await signInUser(page, company.dealerUser);
  await openTile(page, 'Orders');
  await expect(getVisibleText(page, order.no)).toBeVisible();
  await getButton(page, 'Back').click();

  await page.context().setOffline(true);
  await openTile(page, 'Orders');

  await expect(getVisibleText(page, order.no)).toBeVisible();
  await expect(getVisibleText(page, 'Offline').last()).toBeVisible();
});

test('offline, Submit is disabled', async ({ page, company }) => {
  await signInUser(page, company.dealerUser);
  await fillOrderForm(page, company.product, 5);
  await expect(getButton(page, 'Submit order')).toBeEnabled();

  await page.context().setOffline(true);

  await expect(getButton(page, 'Submit order')).toBeDisabled();
});
