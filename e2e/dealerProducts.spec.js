import {
  chooseMenuAction,
  createApprovedPrice,
  createAuthorisation,
  createOrder,
  createProduct,
  createProductLine,
  expect,
  getBusinessDate,
  getButton,
  getTextbox,
  openDealer,
  openTile,
  searchList,
  signInUser,
  test,
} from './support';

async function openProductsTab(page, { salesperson, dealer }) {
  await signInUser(page, salesperson);
  await openDealer(page, dealer);
  await page.getByRole('tab', { name: 'Products' }).click();
}

async function listOfferedNames({ dealerUser, dealer }) {
  const { items } = await dealerUser.api.get(`/dealers/${dealer.id}/products`);
  return items.map(({ name }) => name);
}

test('renews an expiring authorisation in three taps from Workbench', async ({
  page,
  admin,
  company,
}) => {
  const line = await createProductLine(admin);
  await createAuthorisation(admin, company.dealer, line, { validTo: getBusinessDate(12) });
  await signInUser(page, company.salesperson);

  await openTile(page, 'Expiring');
  await page.getByRole('button', { name: `Renew ${line.name}` }).click();
  await getButton(page, 'Confirm renewal').click();

  await expect(page.getByText('No records yet')).toBeVisible();
});

test('authorises two lines at once', async ({ page, admin, company }) => {
  const lines = [await createProductLine(admin), await createProductLine(admin)];
  const product = await createProduct(admin, lines[1]);
  await openProductsTab(page, company);

  await getButton(page, 'Authorise a product line').click();
  for (const { name } of lines) {
    await searchList(page.getByPlaceholder('Product line name'), name);
    await expect(page.getByRole('checkbox')).toHaveCount(1);
    await page.getByRole('checkbox', { name }).click();
  }
  await getButton(page, 'Authorise 2 lines').click();

  await expect(getButton(page, `More actions for ${lines[0].name}`)).toBeVisible();
  await expect(page.getByRole('button', { name: product.name })).toBeVisible();
});

test('revokes a line', async ({ page, company }) => {
  await openProductsTab(page, company);

  await getButton(page, `More actions for ${company.productLine.name}`).click();
  await getButton(page, 'Revoke authorisation').click();
  const sheet = page.getByRole('dialog', { name: `Revoke ${company.productLine.name}?` });
  await getTextbox(sheet, 'Reason').fill('Territory reassigned');
  await getButton(sheet, 'Revoke authorisation').click();

  await expect(page.getByText('No records yet')).toBeVisible();
  expect(await listOfferedNames(company)).toEqual([]);
});

test('excludes a product', async ({ page, company }) => {
  await openProductsTab(page, company);
  await page.getByRole('button', { name: company.product.name }).click();

  await chooseMenuAction(page, 'Exclude product');
  const sheet = page.getByRole('dialog', { name: `Exclude ${company.product.name}?` });
  await getButton(sheet, 'Exclude product').click();
  await expect(page.getByText('It is excluded for this dealer.')).toBeVisible();
  expect(await listOfferedNames(company)).toEqual([]);
});

test('restores an excluded product', async ({ page, company }) => {
  const { salesperson, dealer, product } = company;
  await salesperson.api.post(`/dealers/${dealer.id}/products/${product.id}/exclude`);
  await openProductsTab(page, company);
  await page.getByRole('button', { name: product.name }).click();

  await getButton(page, 'Restore product').click();
  await expect(getButton(page, 'Apply for price')).toBeVisible();
  expect(await listOfferedNames(company)).toEqual([company.product.name]);
});

test("shows what orders have left of a special price's quota", async ({ page, company }) => {
  await createApprovedPrice(company, { kind: 'special', qty: 100 });
  await createOrder(company, { qty: 40 });

  await openProductsTab(page, company);

  await expect(page.getByText('Special price · 20.00% off · 60 of 100 left')).toBeVisible();
  await expect(page.getByText('40 pcs in 12 months')).toBeVisible();
});
