import { screen } from '@testing-library/react-native';
import {
  createApplication,
  createManagedUser,
  createPage,
  createUser,
  mockApi,
  pressControl,
  renderWithProviders,
} from '../../../../dev/testing';
import { Route } from '../../../routes';

function renderList(options) {
  mockApi('get', '/users', ({ query }) =>
    createPage(query.status === 'disabled' ? [] : [createManagedUser()]),
  );
  return renderWithProviders(Route.UserList, options);
}

it('filters by status on the server', async () => {
  await renderList();
  await screen.findByText('Lin Yue');

  await pressControl('radio', 'Disabled');

  expect(await screen.findByText('No matches')).toBeVisible();
});

it('lists pending applications in their tab', async () => {
  mockApi('get', '/applications', createPage([createApplication()]));
  await renderList();

  await pressControl('tab', 'Pending applications');

  expect(await screen.findByText('Han Xue')).toBeVisible();
});

it('hides that tab from a user who reviews no applications', async () => {
  await renderList({ user: createUser({ permissions: ['user.manage'] }) });

  await screen.findByText('Lin Yue');

  expect(screen.queryByRole('tab', { name: 'Pending applications' })).toBeNull();
});
