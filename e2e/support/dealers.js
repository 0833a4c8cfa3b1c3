import { getButton, searchList } from './controls';

/** From Workbench, opens `dealer` on its Overview tab. */
export async function openDealer(page, dealer) {
  await getButton(page, 'Dealers').click();
  await searchList(page.getByRole('searchbox'), dealer.name);
  await page.getByRole('button', { name: dealer.name }).click();
}
