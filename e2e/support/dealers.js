import { getButton } from './controls';

/** From Workbench, opens `dealer` on its Overview tab. */
export async function openDealer(page, dealer) {
  await getButton(page, 'Dealers').click();
  await page.getByRole('searchbox').fill(dealer.name);
  await page.getByRole('button', { name: dealer.name }).click();
}
