import { screen, waitFor } from '@testing-library/react-native';
import {
  createPage,
  createShipment,
  createUser,
  mockApi,
  pressControl,
  renderWithProviders,
} from '../../../../dev/testing';
import { Route } from '../../../routes';

it("filters one order's shipments by status on the server", async () => {
  const requests = mockApi('get', '/shipments', createPage([createShipment()]));
  await renderWithProviders(Route.ShipmentList, { params: { orderId: 'order-1' } });

  await pressControl('radio', 'Delivered');

  await waitFor(() =>
    expect(requests.at(-1).query).toMatchObject({ orderId: 'order-1', status: 'delivered' }),
  );
});

it('offers no new shipment to a user who cannot ship', async () => {
  mockApi('get', '/shipments', createPage([]));
  const user = createUser({ permissions: ['shipment.read'] });
  await renderWithProviders(Route.ShipmentList, { user });

  await screen.findByText('No records yet');

  expect(screen.queryByRole('button', { name: 'New shipment' })).toBeNull();
});
