import { screen } from '@testing-library/react-native';
import { createOrder, createPage, mockApi, renderWithProviders } from '../../../../dev/testing';
import { Route } from '../../../routes';

it('marks a waiting order that is late', async () => {
  const order = createOrder({ isLate: true, lineCount: 1, firstProductName: 'Drive 1' });
  mockApi('get', '/shipments/queue', createPage([order]));
  await renderWithProviders(Route.ShipmentQueue);

  expect(await screen.findByText('Late · requested for 20 Jan 2027')).toBeVisible();
});
