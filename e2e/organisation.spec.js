import {
  chooseRecord,
  createMobile,
  createRole,
  createUser,
  expect,
  getButton,
  getTextbox,
  searchList,
  signInUser,
  test,
  tickCheckbox,
} from './support';

async function openUser(page, admin, user) {
  await signInUser(page, admin);
  await getButton(page, 'Users').click();
  await searchList(page.getByPlaceholder('Name, account or mobile'), user.account);
  await page.getByRole('button', { name: user.name }).click();
}

test.describe('on a new installation', () => {
  test.use({ hasEmptyDatabase: true });

  test('a new role appears in the picker of a user', async ({ page, admin }) => {
    await signInUser(page, admin);
    await getButton(page, 'Roles').click();
    await getButton(page, 'Add role').click();
    await getTextbox(page, 'Name').fill('Sales');
    await page.getByRole('switch', { name: 'Customers' }).click();
    await getButton(page, 'Save').click();
    await expect(page.getByRole('button', { name: 'Sales 0 users' })).toBeVisible();
    await getButton(page, 'Back').click();

    await getButton(page, 'Users').click();
    await page.getByRole('button', { name: 'Head office' }).click();
    await getButton(page, 'Edit user').click();
    await getButton(page, 'Roles, Administrator').click();

    await expect(page.getByRole('checkbox', { name: 'Sales' })).toBeVisible();
    const { items } = await admin.api.get('/roles?search=Sales');
    expect(items[0].permissions).toEqual(['customer.*']);
  });

  test('an administrator maps a department to a CRM department', async ({ page, admin }) => {
    await signInUser(page, admin);
    await getButton(page, 'CRM departments').click();
    await getButton(page, 'Add CRM department').click();
    await getTextbox(page, 'Name').fill('East');
    await getTextbox(page, 'Code').fill('cn-east');
    await getButton(page, 'Save').click();
    await expect(page.getByRole('button', { name: 'CN-EAST' })).toBeVisible();
    await getButton(page, 'Back').click();

    await getButton(page, 'Departments').click();
    await getButton(page, 'Add department').click();
    await getTextbox(page, 'Name').fill('Sales');
    await getButton(page, 'Save').click();
    const picker = page.getByRole('combobox', { name: 'CRM department of Sales' });
    await picker.selectOption({ label: 'East' });

    await expect(page.getByText('Mapping saved')).toBeVisible();
    expect((await admin.api.get('/departments')).items[0].crmDeptName).toBe('East');
  });
});

test('a duplicate account is explained beside its field', async ({ page, admin }) => {
  const { account, roleNames } = await createUser(admin, 'salesperson');
  // With a second role that suits the side, neither is preselected.
  await createRole(admin, ['order.read']);
  await signInUser(page, admin);
  await getButton(page, 'Users').click();
  await getButton(page, 'Add user').click();
  await getTextbox(page, 'Name').fill('Lin Yue');
  await getTextbox(page, 'Account').fill(account);
  await getTextbox(page, 'Mobile').fill(createMobile());
  await page.getByRole('button', { name: 'Roles' }).click();
  await searchList(page.getByPlaceholder('Role name'), roleNames[0]);
  await tickCheckbox(page, roleNames[0]);
  await getButton(page, 'Done').click();

  await getButton(page, 'Save').click();

  await expect(page.getByText('This is already in use.')).toBeVisible();
  await expect(getTextbox(page, 'Account')).toHaveValue(account);
});

test('a cycle of superiors is explained beside its field', async ({ page, admin, company }) => {
  await openUser(page, admin, company.manager);
  await getButton(page, 'Edit user').click();

  await chooseRecord(page, 'Superior', company.salesperson.name);
  await getButton(page, 'Save').click();

  await expect(page.getByText('This would make a loop.')).toBeVisible();
});

test('disabling a salesperson hands their dealer over', async ({ page, admin, company }) => {
  const successor = await createUser(admin, 'salesperson');
  await openUser(page, admin, company.salesperson);

  await getButton(page, 'Disable').click();
  await chooseRecord(page, 'Transfer dealers to', successor.name);
  await getButton(page.getByRole('dialog'), 'Disable').click();

  await expect(getButton(page, 'Enable')).toBeVisible();
  expect((await successor.api.get('/dealers')).items[0].id).toBe(company.dealer.id);
});
