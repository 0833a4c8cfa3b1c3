import {
  chooseMenuAction,
  createCompany,
  createOrder,
  expect,
  fillOrderForm,
  getButton,
  getQuantityInput,
  getTextbox,
  getVisibleText,
  openOrder,
  openPendingReview,
  signInUser,
  test,
} from './support';

const getStatus = async ({ dealerUser }, order) =>
  (await dealerUser.api.get(`/orders/${order.id}`)).status;

test('an over-limit order is pushed to the salesperson, approved and confirmed', async ({
  page,
  admin,
  openSignedInPage,
}) => {
  const company = await createCompany(admin, { dealer: { openingBalance: '8000.00' } });
  const reviewerPage = await openSignedInPage(company.salesperson);
  await signInUser(page, company.dealerUser);

  await fillOrderForm(page, company.product, 30);
  await expect(getVisibleText(page, '¥1,000.00 over your credit limit')).toBeVisible();
  await getButton(page, 'Request over-limit approval').click();

  await reviewerPage.getByRole('button', { name: /Over-limit order/ }).click();
  await expect(getVisibleText(page, 'Over-limit review')).toBeVisible();
  await expect(getVisibleText(reviewerPage, '¥1,000.00 over')).toBeVisible();
  await getButton(reviewerPage, 'Approve').click();

  await expect(getVisibleText(page, 'Confirmed')).toBeVisible();
});

test('an approval takes three taps from Workbench', async ({ page, company }) => {
  const order = await createOrder(company, { qty: 120 });
  await signInUser(page, company.salesperson);

  await openPendingReview(page, order.dealerName);
  await getButton(page, 'Approve').click();

  await expect.poll(() => getStatus(company, order)).toBe('confirmed');
});

async function openRejectSheet(page, company) {
  const order = await createOrder(company, { qty: 120 });
  await signInUser(page, company.salesperson);
  await openPendingReview(page, order.dealerName);
  await getButton(page, 'Reject').click();
  return { order, sheet: page.getByRole('dialog') };
}

test('rejecting needs a comment', async ({ page, company }) => {
  const { order, sheet } = await openRejectSheet(page, company);

  await getButton(sheet, 'Reject').click();

  await expect(sheet.getByText('This is required.')).toBeVisible();
  expect(await getStatus(company, order)).toBe('overLimitPending');
});

test('a rejection returns the order to draft', async ({ page, company }) => {
  const { order, sheet } = await openRejectSheet(page, company);

  await getTextbox(sheet, 'Comment').fill('Pay the open invoice first');
  await getButton(sheet, 'Reject').click();

  await expect.poll(() => getStatus(company, order)).toBe('draft');
});

test('the next review is one tap after a decision', async ({ page, company }) => {
  const firstOrder = await createOrder(company, { qty: 120 });
  await createOrder(company, { qty: 130 });
  await signInUser(page, company.salesperson);
  await openPendingReview(page, /¥13,000\.00/);
  await getButton(page, 'Approve').click();

  await getButton(page, 'Next review').click();

  await expect(getButton(page, firstOrder.no)).toBeVisible();
});

test('a transferred review waits for the manager', async ({ page, company }) => {
  const order = await createOrder(company, { qty: 120 });
  await signInUser(page, company.salesperson);
  await openPendingReview(page, order.dealerName);

  await chooseMenuAction(page, /^Transfer/);
  await getButton(page, 'New reviewer').click();
  await page.getByRole('radio', { name: company.manager.name }).click();
  await getTextbox(page, 'Comment').fill('Above my usual range');
  await getButton(page, 'Transfer').click();

  await expect(getVisibleText(page, `Waiting for ${company.manager.name}`)).toBeVisible();
});

test('a withdrawn request reopens as the prefilled draft', async ({ page, company }) => {
  const order = await createOrder(company, { qty: 120 });
  await signInUser(page, company.dealerUser);
  await openOrder(page, order);
  await getButton(page, 'View review').click();

  await getButton(page, 'Withdraw').click();
  await getButton(page.getByRole('dialog'), 'Withdraw').click();
  await getButton(page, 'Edit and send again').click();

  await expect(getQuantityInput(page, company.product)).toHaveValue('120');
});

test('an approved change updates the lines of the confirmed order', async ({
  page,
  company,
  openSignedInPage,
}) => {
  const order = await createOrder(company, { qty: 60 });
  await signInUser(page, company.dealerUser);
  await openOrder(page, order);
  await getButton(page, 'Change order').click();
  await getQuantityInput(page, company.product).fill('90');
  await getTextbox(page, 'Reason').fill('A second site');
  await getButton(page, 'Request change').click();
  await expect(getVisibleText(page, 'Change in review')).toBeVisible();

  const reviewerPage = await openSignedInPage(company.salesperson);
  await openPendingReview(reviewerPage, order.dealerName);
  await expect(getVisibleText(reviewerPage, '60 → 90 pcs × ¥100.00')).toBeVisible();
  await getButton(reviewerPage, 'Approve').click();

  await expect(getVisibleText(page, 'Confirmed')).toBeVisible();
  await expect(getVisibleText(page, `${company.product.code} · 90 pcs × ¥100.00`)).toBeVisible();
});
