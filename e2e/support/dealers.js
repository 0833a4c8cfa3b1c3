import { getButton } from './orders';

export const getTextbox = (page, name) => page.getByRole('textbox', { name, exact: true });

/** From Workbench, opens `dealer` on its Overview tab. */
export async function openDealer(page, dealer) {
  await getButton(page, 'Dealers').click();
  await page.getByRole('searchbox').fill(dealer.name);
  await page.getByRole('button', { name: dealer.name }).click();
}

export async function chooseMenuAction(page, name) {
  await getButton(page, 'More actions').click();
  await getButton(page.getByRole('dialog'), name).click();
}
