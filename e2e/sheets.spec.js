import { expect, getButton, signInUser, test } from './support';

// Jest's bottom sheet is a mock, so opening and closing are tested here.
test.beforeEach(async ({ page, admin }) => {
  await signInUser(page, admin);
  await getButton(page, 'My profile').click();
  await page.getByRole('button', { name: 'Appearance' }).click();
  await page.getByRole('radio', { name: 'Dark' }).hover();
});

test('closes a sheet on a tap outside it', async ({ page }) => {
  await page.mouse.click(195, 60);

  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('opens a sheet again after a choice has closed it', async ({ page }) => {
  await page.getByRole('radio', { name: 'Dark' }).click();

  await page.getByRole('button', { name: 'Appearance' }).click();

  await expect(page.getByRole('radio', { name: 'Dark' })).toBeChecked();
});
