import { screen } from '@testing-library/react-native';
import { createOrder, mockApi, pressButton, renderWithProviders } from '../../../../dev/testing';
import { Route } from '../../../routes';

async function renderOrder(allowedActions) {
  mockApi('get', '/orders/order-1', createOrder({ status: 'shipped', allowedActions }));
  await renderWithProviders(Route.OrderDetail, { params: { id: 'order-1' } });
  await screen.findByRole('button', { name: 'Record shipment' });
}

it('shows two actions as buttons', async () => {
  await renderOrder(['close', 'ship']);

  expect(screen.getByRole('button', { name: 'Close remainder' })).toBeVisible();
  expect(screen.queryByRole('button', { name: 'More actions' })).not.toBeOnTheScreen();
});

it('moves all but the main action to a menu when there are three', async () => {
  await renderOrder(['close', 'return', 'ship']);
  expect(screen.queryByText('Close remainder')).not.toBeOnTheScreen();

  await pressButton('More actions');
  await pressButton('Close remainder');

  expect(await screen.findByLabelText('Reason')).toBeVisible();
});
