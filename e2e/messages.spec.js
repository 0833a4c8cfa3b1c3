import { createOrder, expect, signInAndWaitForPush, signInUser, test } from './support';

const OVER_LIMIT_QTY = 101;

test('pushes a new review to its reviewer over the WebSocket', async ({ page, company }) => {
  await signInAndWaitForPush(page, company.salesperson);

  const order = await createOrder(company, { qty: OVER_LIMIT_QTY });

  await expect(page.getByRole('alert', { name: 'New message' })).toContainText(order.no);
  await expect(page.getByText('1 review is waiting for you')).toBeVisible();
});

test('keeps in Messages what arrived while the app was closed', async ({ page, company }) => {
  const order = await createOrder(company, { qty: OVER_LIMIT_QTY });
  await signInUser(page, company.salesperson);

  await page.getByRole('tab', { name: 'Messages, 1' }).click();

  await expect(page.getByRole('button', { name: 'Over-limit order to review' })).toContainText(
    order.no,
  );
});
