import {
  createNewUser,
  createUser,
  expect,
  getButton,
  getTextbox,
  signInUser,
  submitSignIn,
  test,
} from './support';

test('refuses a wrong password and keeps the account', async ({ page, admin }) => {
  const { account } = await createUser(admin, 'salesperson');

  await submitSignIn(page, { account, password: 'not the password' });

  await expect(page.getByText('The account or password is incorrect.')).toBeVisible();
  await expect(getTextbox(page, 'Account')).toHaveValue(account);
});

test('makes a new user replace their temporary password', async ({ page, admin }) => {
  const { account, name, temporaryPassword } = await createNewUser(admin, 'salesperson');
  await submitSignIn(page, { account, password: temporaryPassword });

  await page.getByLabel('New password', { exact: true }).fill('my own password');
  await page.getByLabel('Repeat new password').fill('my own password');
  await getButton(page, 'Save password').click();

  await expect(page.getByRole('heading', { name: `Hello, ${name}` })).toBeVisible();
});

test('keeps the chosen language across a restart', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('radio', { name: '中文' }).click();

  await page.reload();

  await expect(getButton(page, '登录')).toBeVisible();
});

test('keeps a half-filled form when the session ends', async ({ page, admin }) => {
  const user = await createUser(admin, 'salesperson');
  await signInUser(page, user);
  await getButton(page, 'My profile').click();
  await getButton(page, 'Edit profile').click();
  await getTextbox(page, 'Name').fill('Half typed');

  // A password change ends the user's other sessions, and their push sockets with them.
  const newPassword = 'changed elsewhere';
  await user.api.post('/auth/password', { currentPassword: user.password, newPassword });
  await getTextbox(page, 'Password').fill(newPassword);
  await getButton(page, 'Sign in').click();

  await expect(getTextbox(page, 'Name')).toHaveValue('Half typed');
});
