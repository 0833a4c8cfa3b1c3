/** The screens under the open one stay in the page, so controls are matched among visible ones. */
export const getButton = (scope, name) => scope.getByRole('button', { name, exact: true });

export const getVisibleText = (page, text) =>
  page.getByText(text, { exact: true }).filter({ visible: true });

export async function openOrderList(page) {
  await page.getByRole('button', { name: /^Orders/ }).click();
}

export async function openOrder(page, order) {
  await openOrderList(page);
  await page.getByRole('button', { name: order.no }).click();
}

export const getQuantityInput = (page, product) =>
  page.getByRole('textbox', { name: `${product.name} quantity` });

/** From Workbench, opens the order form and enters one line. */
export async function fillOrderForm(page, product, qty) {
  await getButton(page, 'New order').click();
  await getButton(page, 'Add product').click();
  await page.getByRole('checkbox', { name: product.name }).click();
  await getButton(page, 'Done').click();
  await getQuantityInput(page, product).fill(String(qty));
}

/** From Workbench, opens the newest pending review whose row matches `name`. */
export async function openPendingReview(page, name) {
  await page.getByRole('button', { name: /waiting for you/ }).click();
  await page.getByRole('button', { name }).first().click();
}
