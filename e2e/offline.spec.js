import {
  createCompany,
  createOrder,
  expect,
  getButton,
  getTextbox,
  readStoredCache,
  signInUser,
  test,
} from './support';

const isApiUrl = (url) => url.pathname.startsWith('/api/');

// `setOffline` would also block the preview's own bundle, which a phone has installed.
const blockApi = (page) => page.route(isApiUrl, (route) => route.abort('internetdisconnected'));

async function openWorkbenchWithOrder(page, company) {
  const order = await createOrder(company);
  await signInUser(page, company.dealerUser);
  await expect.poll(() => readStoredCache(page)).toContain(order.no);
  return order;
}

async function fillProfileName(page, name) {
  await getButton(page, 'My profile').click();
  await getButton(page, 'Edit profile').click();
  await getTextbox(page, 'Name').fill(name);
}

test('starts with cached data and the banner when the server is unreachable', async ({
  page,
  company,
}) => {
  const order = await openWorkbenchWithOrder(page, company);
  await blockApi(page);

  await page.reload();

  await expect(page.getByText('Offline', { exact: true })).toBeVisible();
  await expect(page.getByText(order.no)).toBeVisible();
});

test('recovers by itself when the server is back', async ({ page, company }) => {
  await openWorkbenchWithOrder(page, company);
  await blockApi(page);
  await page.reload();
  await expect(page.getByText('Offline', { exact: true })).toBeVisible();
  const laterOrder = await createOrder(company);

  await page.unroute(isApiUrl);

  await expect(page.getByText(laterOrder.no)).toBeVisible();
});

test("shows the next user none of the previous user's rows", async ({ page, admin, company }) => {
  const { dealerUser: nextUser } = await createCompany(admin);
  const order = await openWorkbenchWithOrder(page, company);
  await getButton(page, 'My profile').click();
  await getButton(page, 'Sign out').click();
  await getButton(page.getByRole('dialog'), 'Sign out').click();
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
  await page.route('**/api/workbench', (route) => route.abort('internetdisconnected'));

  await signInUser(page, nextUser);
  await page.context().setOffline(true);

  await expect(page.getByText("You're offline")).toBeVisible();
  await expect(page.getByText(order.no)).toHaveCount(0);
});

test('disables Save in airplane mode', async ({ page, company }) => {
  await signInUser(page, company.salesperson);
  await fillProfileName(page, 'Sun Min');

  await page.context().setOffline(true);

  await expect(getButton(page, 'Save')).toBeDisabled();
});

test('sends a dropped write only when Retry is tapped', async ({ page, company }) => {
  const { salesperson } = company;
  const readName = async () => (await salesperson.api.get('/auth/me')).name;
  await signInUser(page, salesperson);
  await fillProfileName(page, 'Sun Min');
  await blockApi(page);
  await getButton(page, 'Save').click();
  await expect(page.getByText('Reconnect to send')).toBeVisible();

  await page.unroute(isApiUrl);
  await expect(getButton(page, 'Save')).toBeEnabled();
  expect(await readName()).toBe(salesperson.name);
  await getButton(page, 'Retry').click();

  await expect.poll(readName).toBe('Sun Min');
});

test('offers Retry when a write gets no answer in 15 seconds', async ({ page, company }) => {
  await signInUser(page, company.salesperson);
  await fillProfileName(page, 'Sun Min');
  await page.route('**/api/auth/me', () => undefined);

  await getButton(page, 'Save').click();

  const toast = page.getByRole('alert').filter({ hasText: 'The server took too long to answer.' });
  await expect(getButton(toast, 'Retry')).toBeVisible({ timeout: 25_000 });
});
