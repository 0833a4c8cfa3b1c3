import {
  createDigits,
  createProduct,
  createProductLine,
  createTaxId,
  createUser,
  expect,
  fillOrderForm,
  getButton,
  getTextbox,
  getVisibleText,
  searchList,
  signInUser,
  test,
  tickCheckbox,
} from './support';

const ADDRESS = '7 Canal Street, Wuxi';

async function enterDealer(page, name) {
  await getButton(page, 'Dealers').click();
  await expect(getVisibleText(page, 'No records yet')).toBeVisible();
  await getButton(page, 'New dealer').click();
  await getTextbox(page, 'Company name').fill(name);
  await getTextbox(page, 'Tax ID').fill(createTaxId());
  await getTextbox(page, 'Region').fill('Jiangsu');
  await getTextbox(page, 'Address 1').fill(ADDRESS);
  await getButton(page, 'Create dealer').click();
}

async function authoriseLine(page, productLine) {
  await page.getByRole('button', { name: /^No product line authorised/ }).click();
  await searchList(page.getByPlaceholder('Product line name'), productLine.name);
  await expect(page.getByRole('checkbox')).toHaveCount(1);
  await tickCheckbox(page, productLine.name);
  await getButton(page, 'Authorise 1 line').click();
}

async function requestTerms(page) {
  await page.getByRole('button', { name: /^No credit yet/ }).click();
  await getTextbox(page, 'Credit limit').fill('9,000');
  await page.getByRole('radio', { name: '45 days' }).click();
  await getTextbox(page, 'Reason').fill('First stock order');
  await getButton(page, 'Submit for review').click();
  await expect(getVisibleText(page, 'Terms in review')).toBeVisible();
}

async function requestPrice(page, product) {
  await getButton(page, 'Apply for price').click();
  await expect(getButton(page, `Product, ${product.name}`)).toBeVisible();
  await getTextbox(page, /^Unit price/).fill('80');
  await getTextbox(page, /^Minimum/).fill('1');
  await getTextbox(page, 'Reason').fill('Launch price');
  await getButton(page, 'Submit for review').click();
  await expect(getButton(page, 'Withdraw')).toBeVisible();
}

test("a new dealer's first order uses its approved terms and price", async ({
  page,
  admin,
  openSignedInPage,
}) => {
  test.slow();
  const manager = await createUser(admin, 'salesManager');
  const salesperson = await createUser(admin, 'salesperson', { superiorId: manager.id });
  const productLine = await createProductLine(admin);
  const product = await createProduct(admin, productLine, { listPrice: '100.00' });

  await signInUser(page, salesperson);
  await enterDealer(page, `Wuxi Drives ${createDigits(6)}`);
  await authoriseLine(page, productLine);
  await requestTerms(page);
  await requestPrice(page, product);

  const managerPage = await openSignedInPage(manager);
  await managerPage.getByRole('tab', { name: /Process centre/ }).click();
  await managerPage.getByRole('button', { name: /Payment terms.*45 days/ }).click();
  await getButton(managerPage, 'Approve').click();
  await getButton(managerPage, 'Next review').click();
  await expect(managerPage.getByRole('heading', { name: 'Price application' })).toBeVisible();
  await getButton(managerPage, 'Approve').click();
  await expect
    .poll(async () => (await manager.api.get('/processes?tab=pending')).items)
    .toEqual([]);

  // At the list price, 100 units would pass the limit of 9,000.
  const [dealer] = (await salesperson.api.get('/dealers')).items;
  const dealerUser = await createUser(admin, 'dealer', { dealerId: dealer.id });
  const dealerPage = await openSignedInPage(dealerUser);
  await expect(getVisibleText(dealerPage, '45-day terms')).toBeVisible();
  await fillOrderForm(dealerPage, product, 100);
  await expect(getVisibleText(dealerPage, '¥8,000.00').last()).toBeVisible();
  await getButton(dealerPage, 'Submit order').click();

  await expect(getVisibleText(dealerPage, 'Waiting to ship')).toBeVisible();
  await expect(getVisibleText(dealerPage, ADDRESS)).toBeVisible();
  expect((await dealerUser.api.get('/orders')).items).toMatchObject([
    { status: 'confirmed', total: '8000.00' },
  ]);
});
