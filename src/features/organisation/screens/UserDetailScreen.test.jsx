import { screen, userEvent, within } from '@testing-library/react-native';
import {
  createManagedUser,
  createPage,
  createUser,
  createUserWithPassword,
  failWith,
  mockApi,
  pressButton,
  pressControl,
  renderWithProviders,
} from '../../../../dev/testing';
import { Route } from '../../../routes';

const EMPTY_HOLDING = { count: 0, names: [] };
const HOLDINGS = {
  dealers: { count: 4, names: ['Huadong', 'Ningbo', 'Wuxi'] },
  customers: EMPTY_HOLDING,
  pendingReviews: EMPTY_HOLDING,
};

function renderUser(fields, permissions = ['user.manage', 'dealer.transfer']) {
  mockApi('get', '/users/:id', createManagedUser(fields));
  mockApi('get', '/users/:id/holdings', HOLDINGS);
  mockApi('get', '/dealers/owners', createPage([{ id: 'user-8', name: 'Deng Kai' }]));
  const user = createUser({ permissions });
  return renderWithProviders(Route.UserDetail, { user, params: { id: 'user-7' } });
}

async function confirmInSheet(title, label) {
  const sheet = await screen.findByLabelText(title);
  await userEvent.press(within(sheet).getByRole('button', { name: label }));
}

it('describes the permissions that the roles add up to', async () => {
  await renderUser();

  expect(await screen.findByText('See customers · Add, edit and delete customers')).toBeVisible();
});

it('names what the user is responsible for', async () => {
  await renderUser();

  expect(await screen.findByText('Huadong, Ningbo, Wuxi and 1 more')).toBeVisible();
});

it('offers no action that the server does not allow', async () => {
  await renderUser({ allowedActions: [] });

  await screen.findByText('lin.yue');

  expect(screen.queryByRole('button', { name: /Edit user|Disable|Reset password/ })).toBeNull();
});

it('hands the dealers to the chosen colleague when disabling', async () => {
  const requests = mockApi('post', '/users/:id/handover', createManagedUser());
  await renderUser();

  await pressButton('Disable');
  await pressButton('Transfer dealers to');
  await pressControl('radio', /Deng Kai/);
  await confirmInSheet('Disable Lin Yue?', 'Disable');

  await screen.findByText('Lin Yue is disabled');
  expect(requests[0].body.ownerId).toBe('user-8');
});

it('offers no transfer without the permission', async () => {
  await renderUser({}, ['user.manage']);

  await pressButton('Disable');

  await within(await screen.findByLabelText('Disable Lin Yue?')).findByText('4 dealers');
  expect(screen.queryByText('Transfer dealers to')).toBeNull();
});

it('says why the last administrator cannot be disabled', async () => {
  mockApi('patch', '/users/:id', failWith(409, 'lastAdministrator'));
  await renderUser();

  await pressButton('Disable');
  await confirmInSheet('Disable Lin Yue?', 'Disable');

  expect(await screen.findByText(/without an administrator/)).toBeOnTheScreen();
});

it('shows the new temporary password after a reset', async () => {
  mockApi('post', '/users/:id/reset-password', createUserWithPassword());
  await renderUser();

  await pressButton('Reset password');
  await confirmInSheet("Reset Lin Yue's password?", 'Reset password');

  expect(await screen.findByText('uw4b4h4dpv38')).toBeVisible();
});

it('warns of an expired temporary password', async () => {
  await renderUser({ passwordExpiresAt: '2020-01-01T00:00:00Z' });

  expect(await screen.findByText(/temporary password has expired/)).toBeVisible();
});
