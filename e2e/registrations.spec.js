import {
  createCustomer,
  expect,
  getButton,
  getTextbox,
  getVisibleText,
  openPendingReview,
  signInUser,
  submitRegistration,
  test,
} from './support';

const getQuantityField = (page) => getTextbox(page, 'Expected quantity per year');

/** Opens the form from an empty list, and waits until the sole `product` is preselected. */
async function openRegistrationForm(page, tileLabel, product) {
  await getButton(page, tileLabel).click();
  await expect(page.getByText('No records yet')).toBeVisible();
  await getButton(page, 'New registration').click();
  await expect(page.getByRole('button', { name: product.name })).toBeVisible();
}

async function createReviewedRegistration(company, action) {
  const customer = await createCustomer(company.dealerUser);
  const { processId } = await submitRegistration(company.dealerUser, customer, company.product);
  await company.salesperson.api.post(`/processes/${processId}/${action}`, { comment: 'Checked' });
}

test("registers a customer's product once the salesperson approves", async ({
  page,
  company,
  openSignedInPage,
}) => {
  const customer = await createCustomer(company.dealerUser);
  await signInUser(page, company.dealerUser);
  await openRegistrationForm(page, 'Product registration', company.product);
  await expect(page.getByRole('button', { name: customer.name })).toBeVisible();
  await getTextbox(page, 'Project name').fill('Carton sealer');
  await getQuantityField(page).fill('1,200');
  await getButton(page, 'Submit for review').click();
  const salespersonPage = await openSignedInPage(company.salesperson);

  await openPendingReview(salespersonPage, /Product registration.*1,200 pcs/);
  await getButton(salespersonPage, 'Approve').click();

  await expect(page.getByRole('button', { name: /Registered.*Carton sealer/ })).toBeVisible();
});

test('shows the reviewer what a secondary registration follows', async ({
  page,
  company,
  openSignedInPage,
}) => {
  await createReviewedRegistration(company, 'approve');
  await signInUser(page, company.dealerUser);
  await openRegistrationForm(page, 'Secondary registration', company.product);
  await getQuantityField(page).fill('300');
  await getButton(page, 'Submit for review').click();
  const salespersonPage = await openSignedInPage(company.salesperson);

  await openPendingReview(salespersonPage, /Secondary registration.*300 pcs/);

  await expect(getVisibleText(salespersonPage, 'Carton sealer · 120 pcs/year')).toBeVisible();
});

test('sends a rejected registration again from its review', async ({ page, company }) => {
  await createReviewedRegistration(company, 'reject');
  await signInUser(page, company.dealerUser);
  await page.getByRole('tab', { name: 'Process centre' }).click();
  await page.getByRole('button', { name: /Product registration.*Rejected/ }).click();

  await getButton(page, 'Edit and send again').click();
  await getQuantityField(page).fill('240');
  await getButton(page, 'Submit for review').click();

  await expect(getVisibleText(page, '240 pcs')).toBeVisible();
  await expect(getButton(page, 'Withdraw')).toBeVisible();
});
