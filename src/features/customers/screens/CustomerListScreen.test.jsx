import { screen, waitFor } from '@testing-library/react-native';
import {
  createCustomer,
  createDealerUser,
  createPage,
  mockApi,
  pressControl,
  renderWithProviders,
} from '../../../../dev/testing';
import { Route } from '../../../routes';

it('filters by state on the server', async () => {
  const requests = mockApi('get', '/customers', createPage([createCustomer()]));
  await renderWithProviders(Route.CustomerList);

  await pressControl('radio', 'Rejected');

  await waitFor(() => expect(requests.at(-1).query.state).toBe('rejected'));
});

it('shows a second-tier customer as in review while its first product is', async () => {
  const customer = createCustomer({ dealerId: 'dealer-1', pendingRegistrationCount: 1 });
  mockApi('get', '/customers', createPage([customer]));

  await renderWithProviders(Route.CustomerList, { user: createDealerUser() });

  expect(await screen.findByRole('button', { name: /Yongtai.*In review/ })).toBeVisible();
});

it('offers a dealer with no customers to add one', async () => {
  mockApi('get', '/customers', createPage([]));

  await renderWithProviders(Route.CustomerList, { user: createDealerUser() });

  expect(await screen.findByText('No records yet')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Add customer' })).toBeEnabled();
});

it("does not let staff add to a dealer's customers", async () => {
  mockApi('get', '/customers', createPage([]));

  await renderWithProviders(Route.CustomerList, { params: { dealerId: 'dealer-1' } });

  await screen.findByText('No records yet');
  expect(screen.queryByRole('button', { name: 'Add customer' })).toBeNull();
});
