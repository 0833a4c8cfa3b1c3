import { screen } from '@testing-library/react-native';
import {
  createManagedUser,
  createPage,
  createRole,
  createUserWithPassword,
  failField,
  fillField,
  mockApi,
  pressButton,
  renderWithProviders,
} from '../../../../dev/testing';
import { Route } from '../../../routes';

function renderForm({ user, roles = [createRole()] } = {}) {
  ['/users', '/departments', '/crm-departments', '/customers', '/dealers'].forEach((path) =>
    mockApi('get', path, createPage([])),
  );
  mockApi('get', '/roles', createPage(roles));
  mockApi('get', '/users/:id', user);
  return renderWithProviders(Route.UserForm, { params: { id: user?.id } });
}

async function submitNewUser() {
  await renderForm();
  await screen.findByRole('button', { name: 'Roles, Sales' });
  await fillField('Name', 'Lin Yue');
  await fillField('Account', 'lin.yue');
  await fillField('Mobile', '13800138003');
  await pressButton('Save');
}

async function renameUser(user) {
  const requests = mockApi('patch', '/users/:id', user);
  await renderForm({ user });
  await fillField('Name', 'Lin Yi');
  await pressButton('Save');
  await screen.findByText('User saved');
  return requests[0].body;
}

it('shows the temporary password of a new user', async () => {
  mockApi('post', '/users', createUserWithPassword());

  await submitNewUser();

  expect(await screen.findByText('uw4b4h4dpv38')).toBeVisible();
});

it('shows a duplicate account beside its field and keeps it', async () => {
  mockApi('post', '/users', failField(409, 'account', 'duplicate'));

  await submitNewUser();

  expect(await screen.findByText('This is already in use.')).toBeVisible();
  expect(screen.getByLabelText('Account')).toHaveDisplayValue('lin.yue');
});

it('never preselects a role with all permissions', async () => {
  await renderForm({ roles: [createRole({ name: 'Administrator', permissions: ['*'] })] });

  await pressButton('Roles');

  expect(await screen.findByRole('checkbox', { name: /Administrator/ })).not.toBeChecked();
});

it('offers the head office only to an administrator', async () => {
  await renderForm();

  await screen.findByRole('radio', { name: 'Dealer' });

  expect(screen.queryByRole('radio', { name: 'Head office' })).toBeNull();
});

it('sends only the changed fields', async () => {
  expect(await renameUser(createManagedUser())).toEqual({ name: 'Lin Yi' });
});

it('saves a user who has no mobile', async () => {
  expect(await renameUser(createManagedUser({ mobile: '' }))).toEqual({ name: 'Lin Yi' });
});

it('gives a user without roles none by default', async () => {
  const user = createManagedUser({ roleIds: [], roles: [] });

  expect(await renameUser(user)).toEqual({ name: 'Lin Yi' });
});
