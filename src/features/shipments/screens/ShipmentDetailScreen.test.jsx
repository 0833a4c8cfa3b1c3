import Clipboard from '@react-native-clipboard/clipboard';
import { fireEvent, screen } from '@testing-library/react-native';
import {
  createLogisticsEvent,
  createShipment,
  failWith,
  mockApi,
  pressButton,
  renderWithProviders,
} from '../../../../dev/testing';
import { Route } from '../../../routes';

async function renderShipment(fields) {
  mockApi('get', '/shipments/:id', createShipment(fields));
  await renderWithProviders(Route.ShipmentDetail, { params: { id: 'shipment-1' } });
  await screen.findByText('SF1400000001');
}

it('copies the tracking number', async () => {
  await renderShipment();

  await pressButton('Copy tracking number');

  expect(Clipboard.setString).toHaveBeenCalledWith('SF1400000001');
});

it('lists the newest event first', async () => {
  const events = ['Picked up', 'Out for delivery'].map((text) => createLogisticsEvent({ text }));
  await renderShipment({ events });

  expect(screen.getAllByText(/Picked up|Out for delivery/)[0]).toHaveTextContent(
    'Out for delivery',
  );
});

it('offers no action that the server does not allow', async () => {
  await renderShipment({ allowedActions: [] });

  expect(screen.queryByRole('button', { name: /Confirm delivery|Add event|More/ })).toBeNull();
});

it('asks before confirming delivery', async () => {
  const requests = mockApi('post', '/shipments/:id/deliver', createShipment());
  await renderShipment({ allowedActions: ['deliver'] });

  await pressButton('Confirm delivery');

  expect(screen.getByText('Have the goods arrived?')).toBeVisible();
  expect(requests).toEqual([]);
});

it('says why a shipment could not be voided', async () => {
  mockApi('post', '/shipments/:id/void', failWith(409, 'shipmentInvoiced'));
  await renderShipment({ allowedActions: ['void'] });

  await pressButton('More actions');
  await pressButton(/^Void shipment/);
  await fireEvent.changeText(screen.getByLabelText('Reason'), 'Wrong order');
  await pressButton('Void shipment');

  expect(await screen.findByText(/Finance must void that invoice first/)).toBeOnTheScreen();
});
