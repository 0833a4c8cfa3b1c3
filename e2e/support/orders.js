import { getButton } from './controls';
import { openListRow } from './navigation';

export const openOrder = (page, order) => openListRow(page, 'Orders', order.no);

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
