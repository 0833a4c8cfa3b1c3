import { createNewUser, createUser, expect, signInUser, submitSignIn, test } from './support';

test('opens Workbench for a salesperson', async ({ page, admin }) => {
  const salesperson = await createUser(admin, 'salesperson', { name: 'Chen Wei' });

  await signInUser(page, salesperson);

  await expect(page.getByText('Hello, Chen Wei')).toBeVisible();
});

test('keeps two users signed in side by side', async ({ page, company, openSignedInPage }) => {
  await signInUser(page, company.dealerUser);
  const salespersonPage = await openSignedInPage(company.salesperson);

  await page.reload();

  await expect(page.getByText(`Hello, ${company.dealerUser.name}`)).toBeVisible();
  await expect(salespersonPage.getByText(`Hello, ${company.salesperson.name}`)).toBeVisible();
});

test('asks for a new password after a temporary one', async ({ page, admin }) => {
  const { account, temporaryPassword } = await createNewUser(admin, 'salesperson');

  await submitSignIn(page, { account, password: temporaryPassword });

  await expect(page.getByRole('textbox', { name: 'New password', exact: true })).toBeVisible();
});

test.describe('on a new installation', () => {
  test.use({ hasEmptyDatabase: true });

  test('opens Workbench for the first administrator', async ({ page, admin }) => {
    await signInUser(page, admin);

    await expect(page.getByText('Hello, Administrator')).toBeVisible();
  });
});
