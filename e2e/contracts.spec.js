import {
  createOrder,
  expect,
  getButton,
  getTextbox,
  getVisibleText,
  openOrder,
  openPendingReview,
  signInUser,
  submitContract,
  test,
} from './support';

const getAmountField = (page) => getTextbox(page, 'Contract amount');

test('approves a contract that was started from an order', async ({
  page,
  company,
  openSignedInPage,
}) => {
  const order = await createOrder(company, { qty: 10 });
  await signInUser(page, company.salesperson);
  await openOrder(page, order);
  await page.getByRole('button', { name: /contract/i }).click();
  await getTextbox(page, 'Contract number').fill(`HT-${order.no}`);
  await getTextbox(page, 'Payment clause').fill('30% in advance');
  await getButton(page, 'Submit for review').click();
  const managerPage = await openSignedInPage(company.manager);

  await openPendingReview(managerPage, /Contract review.*¥1,000\.00/);
  await expect(getVisibleText(managerPage, '30% in advance')).toBeVisible();
  await getButton(managerPage, 'Approve').click();

  await expect(getVisibleText(page, `Approved by ${company.manager.name}`)).toBeVisible();
});

test('starts the amount as the sum of the linked orders', async ({ page, company }) => {
  const orders = [await createOrder(company, { qty: 10 }), await createOrder(company, { qty: 25 })];
  await signInUser(page, company.salesperson);
  await getButton(page, 'Contracts').click();
  await expect(page.getByText('No records yet')).toBeVisible();
  await getButton(page, 'New contract').click();

  await getButton(page, 'Link orders').click();
  for (const order of orders) {
    await page.getByRole('checkbox', { name: order.no }).click();
  }
  await getButton(page, 'Done').click();

  await expect(getAmountField(page)).toHaveValue('3500.00');
});

test("opens an order's contract from the order", async ({ page, company }) => {
  const order = await createOrder(company);
  const contract = await submitContract(company.salesperson, order);
  await signInUser(page, company.salesperson);
  await openOrder(page, order);

  await getButton(page, 'Contract').click();

  await expect(getVisibleText(page, contract.no)).toBeVisible();
});

test('sends a rejected contract again under the same number', async ({ page, company }) => {
  const contract = await submitContract(company.salesperson, await createOrder(company));
  await company.manager.api.post(`/processes/${contract.processId}/reject`, {
    comment: 'Too high',
  });
  await signInUser(page, company.salesperson);
  await getButton(page, 'Contracts').click();
  await page.getByRole('button', { name: contract.no }).click();

  await getButton(page, 'Edit and send again').click();
  await getAmountField(page).fill('90');
  await getButton(page, 'Submit for review').click();

  await expect(getVisibleText(page, `Waiting for ${company.manager.name}.`)).toBeVisible();
  await expect(getVisibleText(page, '¥10.00 less than the orders')).toBeVisible();
});
