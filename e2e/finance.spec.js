import {
  chooseRecord,
  createCompany,
  createDigits,
  createInvoice,
  createShipment,
  createUser,
  expect,
  getButton,
  getLastMonthEnd,
  getTextbox,
  getVisibleText,
  issueStatement,
  openTile,
  signInUser,
  test,
} from './support';

/** Signs in as finance, and opens the segment behind `tileLabel` for the company's dealer. */
async function openAsFinance(page, admin, company, tileLabel) {
  await signInUser(page, await createUser(admin, 'finance'));
  await openTile(page, tileLabel);
  await chooseRecord(page, 'Dealer', company.dealer.name);
}

async function openOwnStatement(page) {
  await openTile(page, 'Statements');
  await page.getByRole('button', { name: /To confirm/ }).click();
}

test("a dealer sees no other dealer's invoices", async ({ page, admin, company }) => {
  const ownInvoice = await createInvoice(admin, company);
  const otherInvoice = await createInvoice(admin, await createCompany(admin));
  await signInUser(page, company.dealerUser);

  await openTile(page, 'Invoices');

  await expect(page.getByText(ownInvoice.no)).toBeVisible();
  await expect(page.getByText(otherInvoice.no)).toBeHidden();
  await page.getByRole('searchbox').fill(otherInvoice.no);
  await expect(page.getByText('No matches')).toBeVisible();
});

test('a dealer confirms an issued statement', async ({ page, admin, company }) => {
  await issueStatement(admin, company);
  await signInUser(page, company.dealerUser);
  await openOwnStatement(page);

  await getButton(page, 'Confirm').click();

  await expect(page.getByText('Confirmed by the dealer')).toBeVisible();
  await expect(getVisibleText(page, 'Confirmed')).toBeVisible();
  await expect(getButton(page, 'Confirm')).toBeHidden();
});

test('a line of a statement opens its invoice', async ({ page, admin, company }) => {
  const invoice = await issueStatement(admin, company);
  await signInUser(page, company.dealerUser);
  await openOwnStatement(page);

  await page.getByRole('button', { name: `Invoice ${invoice.no}` }).click();

  await expect(getVisibleText(page, '¥34.51')).toBeVisible();
});

test('a disputed statement can be confirmed again after finance replies', async ({
  page,
  admin,
  company,
  openSignedInPage,
}) => {
  await issueStatement(admin, company);
  const dealerPage = await openSignedInPage(company.dealerUser);
  await openOwnStatement(dealerPage);
  await getButton(dealerPage, 'Dispute').click();
  await getTextbox(dealerPage, 'Reason').fill('A transfer is missing');
  await getButton(dealerPage, 'Send dispute').click();
  await expect(dealerPage.getByText('Waiting for finance to reply')).toBeVisible();

  await openAsFinance(page, admin, company, 'Statements');
  await page.getByRole('button', { name: /Disputed/ }).click();
  await getButton(page, 'Reply').click();
  await getTextbox(page, 'Your reply').fill('It arrived this month');
  await getButton(page, 'Send reply').click();

  await expect(dealerPage.getByText('It arrived this month')).toBeVisible();
  await expect(getButton(dealerPage, 'Confirm')).toBeEnabled();
});

test('finance issues the statements of last month', async ({ page, admin, company }) => {
  await createInvoice(admin, company, { date: getLastMonthEnd() });
  await openAsFinance(page, admin, company, 'Statements');

  await getButton(page, 'Issue statements').click();
  await getButton(page, 'Issue').click();

  await expect(page.getByRole('button', { name: /Issued.*¥300\.00/ })).toBeVisible();
});

test('finance invoices one of two shipments', async ({ page, admin, company }) => {
  await createShipment(admin, company, { qty: 3 });
  const laterShipment = await createShipment(admin, company, { qty: 5 });
  const invoiceNumber = createDigits(12);
  await openAsFinance(page, admin, company, 'Invoices');
  await getButton(page, 'Record invoice').click();
  await expect(getVisibleText(page, '¥800.00')).toBeVisible();

  await page.getByRole('checkbox', { name: laterShipment.no }).click();
  await getTextbox(page, 'Invoice number').fill(invoiceNumber);
  await getButton(page, 'Save').click();

  await expect(page.getByRole('button', { name: invoiceNumber })).toContainText('¥300.00');
});

test('a receipt settles an invoice', async ({ page, admin, company }) => {
  const invoice = await createInvoice(admin, company);
  await openAsFinance(page, admin, company, 'Receipts');

  await getButton(page, 'Record receipt').click();
  await getTextbox(page, 'Amount received').fill('300');
  await getTextbox(page, 'Receipt number').fill(createDigits(12));
  await getButton(page, 'Save').click();
  await page.getByRole('tab', { name: 'Invoices' }).click();

  await expect(page.getByRole('button', { name: invoice.no })).toContainText('Paid');
});

test('finance voids an invoice with a reason', async ({ page, admin, company }) => {
  const invoice = await createInvoice(admin, company);
  await openAsFinance(page, admin, company, 'Invoices');
  await page.getByRole('button', { name: invoice.no }).click();

  await getButton(page, 'Void invoice').click();
  await getTextbox(page, 'Reason').fill('Wrong tax ID');
  await getButton(page, 'Void').click();

  await expect(page.getByText(/^Voided by/)).toBeVisible();
  await expect(getButton(page, 'Void invoice')).toBeHidden();
});

test('an adjustment appears in the ledger', async ({ page, admin, company }) => {
  await openAsFinance(page, admin, company, 'Invoices');
  await page.getByRole('tab', { name: 'Ledger' }).click();

  await getButton(page, 'Adjust balance').click();
  await page.getByRole('radio', { name: 'Dealer owes more' }).click();
  await getTextbox(page, 'Amount').fill('80');
  await getTextbox(page, 'Reason').fill('Express freight');
  await getButton(page, 'Post adjustment').click();

  await expect(getVisibleText(page, '+¥80.00')).toBeVisible();
});
