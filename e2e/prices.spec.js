import {
  createApprovedPrice,
  createOrder,
  createPriceRequest,
  expect,
  getBusinessDate,
  getButton,
  getTextbox,
  openTile,
  signInUser,
  test,
} from './support';

const getPriceField = (page) => getTextbox(page, 'Unit price, tax included');

/** The dealer has one product, so the form starts with it. */
async function fillSpecialPrice(page, { dealerUser, product }, price) {
  await signInUser(page, dealerUser);
  await getButton(page, 'Prices').click();
  await expect(page.getByText('No records yet')).toBeVisible();
  await getButton(page, 'Apply for price').click();
  await expect(getButton(page, `Product, ${product.name}`)).toBeVisible();
  await page.getByRole('radio', { name: 'Special price' }).click();
  await getPriceField(page).fill(price);
  await getTextbox(page, 'Total quota').fill('50');
  await getTextbox(page, 'Reason').fill('Pump station tender');
}

test('blocks a special price above the list price', async ({ page, company }) => {
  await fillSpecialPrice(page, company, '100.01');

  await getButton(page, 'Submit for review').click();

  await expect(
    page.getByRole('alert').getByText("A special price can't be above the list price of ¥100.00."),
  ).toBeVisible();
  expect((await company.dealerUser.api.get('/price-requests')).items).toEqual([]);
});

test('takes an approved special price into the next order', async ({
  page,
  company,
  openSignedInPage,
}) => {
  await fillSpecialPrice(page, company, '８７。５');
  await expect(page.getByText('12.50%', { exact: true })).toBeVisible();
  await getButton(page, 'Submit for review').click();
  await expect(getButton(page, 'Withdraw')).toBeVisible();

  const reviewerPage = await openSignedInPage(company.salesperson);
  await reviewerPage.getByRole('tab', { name: /Process centre/ }).click();
  await reviewerPage.getByRole('button', { name: /12.50% off/ }).click();
  await expect(reviewerPage.getByText('¥625.00')).toBeVisible();
  await getButton(reviewerPage, 'Approve').click();
  await expect(reviewerPage.getByText('In force')).toBeVisible();

  expect((await createOrder(company, { qty: 2 })).total).toBe('175.00');
});

test('returns to the list price after a revocation', async ({ page, company }) => {
  await createApprovedPrice(company);
  await signInUser(page, company.salesperson);
  await getButton(page, 'Prices').click();
  await page.getByRole('button', { name: company.product.name }).click();

  await getButton(page, 'Revoke').click();
  await getTextbox(page, 'Reason').fill('Volume was not met');
  await getButton(page, 'Revoke price').click();

  await expect(page.getByText(`Revoked by ${company.salesperson.name}`)).toBeVisible();
  expect((await createOrder(company)).total).toBe('100.00');
});

test('reopens a rejected request with its values', async ({ page, company }) => {
  const { processId } = await createPriceRequest(company, company.dealerUser);
  await company.salesperson.api.post(`/processes/${processId}/reject`, { comment: 'Too low' });
  await signInUser(page, company.dealerUser);
  await getButton(page, 'Prices').click();
  await page.getByRole('button', { name: company.product.name }).click();

  await getButton(page, 'Apply again').click();

  await expect(getPriceField(page)).toHaveValue('80.00');
});

test('requests the renewal of an expiring price', async ({ page, company }) => {
  await createApprovedPrice(company, { validTo: getBusinessDate(10) });
  await signInUser(page, company.salesperson);
  await openTile(page, 'Expiring');

  await page.getByRole('button', { name: `Renew ${company.product.name}` }).click();
  await getButton(page, 'Submit for review').click();
  await expect(getButton(page, 'Withdraw')).toBeVisible();
  await getButton(page, 'Back').click();

  await expect(page.getByText('Renewal in review')).toBeVisible();
});
