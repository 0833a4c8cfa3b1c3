import {
  chooseMenuAction,
  chooseRecord,
  createCompany,
  createCustomer,
  createOrder,
  createTaxId,
  expect,
  getButton,
  getTextbox,
  getVisibleText,
  openPendingReview,
  searchList,
  signInUser,
  test,
} from './support';

const openCustomerList = (page) =>
  page.getByRole('button', { name: /^(Customers|Second-tier customers)/ }).click();

async function openCustomer(page, customer) {
  await openCustomerList(page);
  await page.getByRole('button', { name: customer.name }).click();
}

async function fillCustomerForm(page, taxId) {
  await openCustomerList(page);
  await expect(page.getByText('No records yet')).toBeVisible();
  await getButton(page, 'Add customer').click();
  await getTextbox(page, 'Company name').fill('Yongtai Packaging');
  await getTextbox(page, 'Tax ID').fill(taxId);
  await getTextbox(page, 'Region').fill('Zhejiang');
}

async function deleteOpenCustomer(page) {
  await chooseMenuAction(page, 'Delete customer');
  await getButton(page, 'Delete').click();
}

test('refuses to register a customer whose tax ID is already used', async ({ page, company }) => {
  const { taxId } = await createCustomer(company.manager);
  await signInUser(page, company.salesperson);
  await fillCustomerForm(page, taxId);

  await getButton(page, 'Register customer').click();

  await expect(page.getByText('Customer already registered')).toBeVisible();
});

test("lists a dealer's own customers and no others", async ({ page, admin, company }) => {
  const ownCustomer = await createCustomer(company.dealerUser);
  const directCustomer = await createCustomer(company.salesperson);
  const otherCustomer = await createCustomer((await createCompany(admin)).dealerUser);
  await signInUser(page, company.dealerUser);

  await openCustomerList(page);

  await expect(page.getByText(ownCustomer.name)).toBeVisible();
  await expect(page.getByText(otherCustomer.name)).toHaveCount(0);
  await expect(page.getByText(directCustomer.name)).toHaveCount(0);
});

test('registers a customer once the superior approves', async ({
  page,
  company,
  openSignedInPage,
}) => {
  await signInUser(page, company.salesperson);
  await fillCustomerForm(page, createTaxId());
  await getButton(page, 'Register customer').click();
  await expect(page.getByText(`Waiting for ${company.manager.name}.`)).toBeVisible();
  const managerPage = await openSignedInPage(company.manager);

  await openPendingReview(managerPage, /Customer registration.*Yongtai Packaging/);
  await getButton(managerPage, 'Approve').click();

  await expect(getVisibleText(page, 'Registered')).toBeVisible();
});

test('applies for a draft customer from its detail', async ({ page, company }) => {
  const customer = await createCustomer(company.salesperson);
  await signInUser(page, company.salesperson);
  await openCustomer(page, customer);

  await getButton(page, 'Apply for customer').click();
  await getButton(page, 'Submit for review').click();

  await expect(
    page.getByRole('button', { name: /Customer application.*Pending review/ }),
  ).toBeVisible();
});

test('lets a dealer edit a second-tier customer', async ({ page, company }) => {
  const customer = await createCustomer(company.dealerUser);
  await signInUser(page, company.dealerUser);
  await openCustomer(page, customer);

  await getButton(page, 'Edit customer').click();
  await getTextbox(page, 'Contact').fill('Du Kang');
  await getButton(page, 'Save').click();

  await expect(getVisibleText(page, 'Du Kang')).toBeVisible();
});

test('removes a deleted customer from the list', async ({ page, company }) => {
  const customer = await createCustomer(company.dealerUser);
  await signInUser(page, company.dealerUser);
  await openCustomer(page, customer);

  await deleteOpenCustomer(page);

  await expect(page.getByText('Add the companies you sell to')).toBeVisible();
});

test('says why a customer with orders cannot be deleted', async ({ page, company }) => {
  const customer = await createCustomer(company.dealerUser);
  await createOrder(company, { customerId: customer.id });
  await signInUser(page, company.dealerUser);
  await openCustomer(page, customer);

  await deleteOpenCustomer(page);

  await expect(page.getByText('This customer has orders')).toBeVisible();
});

test('lets an administrator reassign a customer', async ({ page, admin, company }) => {
  const customer = await createCustomer(company.salesperson);
  await signInUser(page, admin);
  await openCustomerList(page);
  await searchList(page.getByPlaceholder('Name, tax ID or contact'), customer.name);
  await page.getByRole('button', { name: customer.name }).click();

  await chooseMenuAction(page, /^Transfer customer/);
  await chooseRecord(page, 'New owner', company.manager.name);
  await getButton(page, 'Transfer').click();

  await expect(page.getByText(`Transferred to ${company.manager.name}`)).toBeVisible();
});
