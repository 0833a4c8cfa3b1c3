import { createCompany, createOrder, expect, signInUser, test } from './support';

const isApiUrl = (url) => url.pathname.startsWith('/api/');

// `setOffline` would also block the preview's own bundle, which a phone has installed.
const blockApi = (page) => page.route(isApiUrl, (route) => route.abort('internetdisconnected'));

function waitUntilCached(page, text) {
  const readCache = () =>
    page.evaluate(() => window.localStorage.getItem('dealerlane.cache') ?? '');
  return expect.poll(readCache).toContain(text);
}

async function openWorkbenchWithOrder(page, company) {
  const order = await createOrder(company);
  await signInUser(page, company.dealerUser);
  await waitUntilCached(page, order.no);
  return order;
}

async function fillProfileName(page, name) {
  await page.getByRole('button', { name: 'My profile' }).click();
  await page.getByRole('button', { name: 'Edit profile' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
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
  await page.getByRole('button', { name: 'My profile' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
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

  await expect(page.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('sends a dropped write only when Retry is tapped', async ({ page, company }) => {
  const { salesperson } = company;
  const readName = async () => (await salesperson.api.get('/auth/me')).name;
  await signInUser(page, salesperson);
  await fillProfileName(page, 'Sun Min');
  await blockApi(page);
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Reconnect to send')).toBeVisible();

  await page.unroute(isApiUrl);
  await expect(page.getByRole('button', { name: 'Save' })).toBeEnabled();
  expect(await readName()).toBe(salesperson.name);
  await page.getByRole('button', { name: 'Retry' }).click();

  await expect.poll(readName).toBe('Sun Min');
});

test('offers Retry when a write gets no answer in 15 seconds', async ({ page, company }) => {
  await signInUser(page, company.salesperson);
  await fillProfileName(page, 'Sun Min');
  await page.route('**/api/auth/me', () => undefined);

  await page.getByRole('button', { name: 'Save' }).click();

  const toast = page.getByRole('alert').filter({ hasText: 'The server took too long to answer.' });
  await expect(toast.getByRole('button', { name: 'Retry' })).toBeVisible({ timeout: 25_000 });
});
