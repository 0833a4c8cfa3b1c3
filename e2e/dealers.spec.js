import {
  chooseMenuAction,
  chooseRecord,
  createDealer,
  createOrder,
  createUser,
  expect,
  getBusinessDate,
  getButton,
  getTextbox,
  getVisibleText,
  openDealer,
  signInUser,
  test,
} from './support';

test('the Overdue filter leaves only the dealer that pays late', async ({
  page,
  admin,
  company,
}) => {
  const fields = { openingBalance: '4800.00', openingDate: getBusinessDate(-9) };
  const lateDealer = await createDealer(admin, company.salesperson, fields);
  await signInUser(page, company.salesperson);
  await getButton(page, 'Dealers').click();

  await page.getByRole('radio', { name: 'Overdue 1' }).click();

  await expect(page.getByRole('button', { name: lateDealer.name })).toContainText('¥4,800 overdue');
  await expect(page.getByRole('button', { name: company.dealer.name })).toBeHidden();
});

test('a suspension shows to the dealer without its reason', async ({
  page,
  company,
  openSignedInPage,
}) => {
  await signInUser(page, company.salesperson);
  await openDealer(page, company.dealer);

  await chooseMenuAction(page, 'Suspend dealer');
  await getTextbox(page, 'Reason').fill('Changing hands');
  await getButton(page, 'Suspend').click();
  await expect(getButton(page, 'Resume dealer')).toBeVisible();

  const dealerPage = await openSignedInPage(company.dealerUser);
  await getButton(dealerPage, 'My info').click();
  await expect(dealerPage.getByText(`Contact ${company.salesperson.name} to resume`)).toBeVisible();
  await expect(dealerPage.getByText('Changing hands')).toHaveCount(0);
});

test('a transfer takes the pending review to the new salesperson', async ({
  page,
  admin,
  company,
}) => {
  const order = await createOrder(company, { qty: 120 });
  const colleague = await createUser(admin, 'salesperson');
  await signInUser(page, admin);
  await openDealer(page, company.dealer);

  await chooseMenuAction(page, 'Transfer dealer');
  await chooseRecord(page, 'New salesperson', colleague.name);
  await getTextbox(page, 'Reason').fill('New territories');
  await getButton(page, 'Transfer').click();

  await expect(getVisibleText(page, colleague.name)).toBeVisible();
  await expect
    .poll(async () => (await colleague.api.get('/processes?tab=pending')).items)
    .toMatchObject([{ id: order.processId }]);
});

test('a note joins the orders on the timeline', async ({ page, company }) => {
  const order = await createOrder(company);
  await signInUser(page, company.salesperson);
  await openDealer(page, company.dealer);

  await getButton(page, 'Add note').click();
  await getTextbox(page, 'Note').fill('<b>Pays</b> on Friday');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.getByRole('tab', { name: 'Activity' }).click();

  await expect(getVisibleText(page, '<b>Pays</b> on Friday')).toBeVisible();
  await expect(page.getByRole('button', { name: order.no })).toContainText('Order submitted');
});

test('an edited contact shows on the detail', async ({ page, company }) => {
  await signInUser(page, company.salesperson);
  await openDealer(page, company.dealer);

  await chooseMenuAction(page, 'Edit dealer');
  await getTextbox(page, 'Phone').fill('+86 139-0000-1234');
  await getButton(page, 'Save').click();

  await expect(getVisibleText(page, '13900001234')).toBeVisible();
});

test("an administrator adds a dealer's first user from its Overview", async ({ page, admin }) => {
  const dealer = await createDealer(admin, admin, { contactName: 'Han Xue' });
  await signInUser(page, admin);
  await openDealer(page, dealer);

  await getButton(page, /^Nobody can sign in yet/).click();

  await expect(getTextbox(page, 'Name')).toHaveValue('Han Xue');
  await expect(getButton(page, `Linked dealer, ${dealer.name}`)).toBeVisible();
});
