import { fireEvent, screen } from '@testing-library/react-native';
import {
  createRole,
  createUser,
  fillField,
  mockApi,
  pressButton,
  pressControl,
  renderWithProviders,
} from '../../../../dev/testing';
import { Route } from '../../../routes';

const sides = ['sales', 'dealer', 'admin'];
const CATALOG = {
  modules: [
    {
      key: 'customer',
      permissions: [
        { key: 'customer.read', sides },
        { key: 'customer.reassign', sides: ['admin'] },
      ],
    },
  ],
  presets: [{ key: 'salesperson', side: 'sales', permissions: ['customer.read'] }],
};

function renderForm(role, user = createUser({ isAdministrator: true })) {
  mockApi('get', '/permissions', CATALOG);
  mockApi('get', '/roles/:id', role);
  return renderWithProviders(Route.RoleForm, { user, params: { id: role?.id } });
}

async function saveRole(method, path) {
  const requests = mockApi(method, path, createRole());
  await pressButton('Save');
  await screen.findByText('Role saved');
  return requests[0].body;
}

async function switchOnCustomers() {
  await fireEvent(await screen.findByRole('switch', { name: 'Customers' }), 'valueChange', true);
}

it('fills the name and the permissions from a preset', async () => {
  await renderForm();

  await pressControl('radio', 'Salesperson');

  const expected = { name: 'Salesperson', permissions: ['customer.read'] };
  expect(await saveRole('post', '/roles')).toEqual(expected);
});

it('keeps a typed name when a preset is chosen', async () => {
  await renderForm();
  await fillField('Name', 'Field sales');

  await pressControl('radio', 'Salesperson');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Field sales');
});

it('grants a whole module as its wildcard', async () => {
  await renderForm(createRole({ permissions: [] }));

  await switchOnCustomers();

  expect((await saveRole('patch', '/roles/:id')).permissions).toEqual(['customer.*']);
});

it('keeps the rest of a module when one permission is cleared', async () => {
  await renderForm(createRole({ permissions: ['customer.*'] }));

  await pressControl('checkbox', /Transfer customers/);

  expect((await saveRole('patch', '/roles/:id')).permissions).toEqual(['customer.read']);
});

it('switches on only what a non-administrator holds', async () => {
  const user = createUser({ permissions: ['role.manage', 'customer.read'] });
  await renderForm(createRole({ permissions: [] }), user);

  await switchOnCustomers();

  expect((await saveRole('patch', '/roles/:id')).permissions).toEqual(['customer.read']);
});

it('offers no Delete for a role in use', async () => {
  await renderForm(createRole({ userCount: 3, allowedActions: ['edit'] }));

  expect(await screen.findByText('3 users hold this role')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Delete role' })).toBeNull();
});

it('disables Save for a role that the user may not edit', async () => {
  await renderForm(createRole({ allowedActions: [] }), createUser());

  expect(await screen.findByRole('button', { name: 'Save' })).toBeDisabled();
});
