import {
  chooseRecord,
  createMobile,
  expect,
  expectTexts,
  fillFields,
  getButton,
  openTile,
  tickCheckbox,
} from '../support';
import { readTemporaryPassword, replaceTemporaryPassword } from './steps';
import { DEPARTMENT, PRODUCT, USERS } from './story';

export async function addRoles({ admin }) {
  await openTile(admin, 'Roles');
  for (const { role: name } of Object.values(USERS)) {
    await getButton(admin, 'Add role').click();
    await admin.getByRole('radio', { name, exact: true }).click();
    await getButton(admin, 'Save').click();
    await expect(admin.getByRole('button', { name: `${name} 0 users` })).toBeVisible();
  }
}

export async function addDepartments({ admin }) {
  await openTile(admin, 'CRM departments');
  await expectTexts(admin, 'No records yet');
  await getButton(admin, 'Add CRM department').click();
  await fillFields(admin, { Name: 'East', Code: 'CN-EAST' });
  await getButton(admin, 'Save').click();
  await expect(admin.getByRole('button', { name: 'CN-EAST' })).toBeVisible();

  await openTile(admin, 'Departments');
  await expectTexts(admin, 'No records yet');
  await getButton(admin, 'Add department').click();
  await fillFields(admin, { Name: DEPARTMENT });
  await getButton(admin, 'Save').click();
  await admin.getByRole('combobox').selectOption({ label: 'East' });
  await expectTexts(admin, 'Mapping saved');
}

/** The administrator adds the user under `key`, who then signs in and chooses a password. */
export async function addUser(pages, key) {
  const { admin } = pages;
  const user = USERS[key];
  await openTile(admin, 'Users');
  await getButton(admin, 'Add user').click();
  await fillFields(admin, { Name: user.name, Account: user.account, Mobile: createMobile() });
  await admin.getByRole('radio', { name: user.side }).click();
  await admin.getByRole('button', { name: /^Roles/ }).click();
  await tickCheckbox(admin, user.role);
  await getButton(admin, 'Done').click();
  await expect(admin.getByRole('dialog')).toBeHidden();
  if (user.superiorName) {
    await chooseRecord(admin, 'Superior', user.superiorName);
  }
  if (user.department) {
    await chooseRecord(admin, 'Department', user.department);
  }
  await getButton(admin, 'Save').click();
  await replaceTemporaryPassword(pages[key], user, await readTemporaryPassword(admin));
}

export async function addProduct({ admin }, listPrice) {
  await openTile(admin, 'Products');
  await expectTexts(admin, 'No records yet');
  await getButton(admin, 'Add product').click();
  await fillFields(admin, { Name: PRODUCT.name, Code: PRODUCT.code, 'List price': listPrice });
  await getButton(admin, 'Add product line').click();
  await fillFields(admin, { 'Product line name': PRODUCT.line });
  await getButton(admin.getByRole('dialog'), 'Save').click();
  await expect(admin.getByRole('dialog')).toBeHidden();
  await getButton(admin, 'Save').click();
  await expect(admin.getByRole('button', { name: PRODUCT.code })).toBeVisible();
}
