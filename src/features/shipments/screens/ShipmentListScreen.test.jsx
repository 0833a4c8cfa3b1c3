import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { createPage, createUser, mockApi, renderWithProviders } from '../../../../dev/testing';
import { createOrder } from '../../../../dev/testing/orders';
import { createShipment } from '../../../../dev/testing/shipments';
import { Route } from '../../../routes';

it("filters one order's shipments by status on the server", async () => {
  const requests = mockApi('get', '/shipments', createPage([createShipment()]));
  await renderWithProviders(Route.ShipmentList, { params: { orderId: 'order-1' } });

  await userEvent.press(await screen.findByRole('radio', { name: 'Delivered' }));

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

it('marks a waiting order that is late', async () => {
  const order = createOrder({ isLate: true, lineCount: 1, firstProductName: 'Drive 1' });
  mockApi('get', '/shipments/queue', createPage([order]));
  await renderWithProviders(Route.ShipmentQueue);

  expect(await screen.findByText('Late · requested for 20 Jan 2027')).toBeVisible();
});
