import { screen } from '@testing-library/react-native';
import {
  createPage,
  createPrice,
  fillField,
  mockApi,
  pressButton,
  renderWithProviders,
} from '../../../../dev/testing';
import { Route } from '../../../routes';

async function renderDetail(fields) {
  mockApi('get', '/price-requests/:id', createPrice(fields));
  mockApi('get', '/price-requests/:id/purchases', createPage([]));
  await renderWithProviders(Route.PriceDetail, { params: { id: 'price-1' } });
  await screen.findByText('¥80.00');
}

it('revokes with a reason', async () => {
  const requests = mockApi('post', '/price-requests/price-1/revoke', createPrice());
  await renderDetail({ allowedActions: ['revoke'] });

  await pressButton('Revoke');
  await fillField('Reason', 'Volume was not met');
  await pressButton('Revoke price');

  expect(await screen.findByText('Price revoked')).toBeOnTheScreen();
  expect(requests[0].body).toEqual({ reason: 'Volume was not met' });
});

it('hides Revoke when the server does not allow it', async () => {
  await renderDetail({ allowedActions: ['renew'] });

  expect(screen.queryByRole('button', { name: 'Revoke' })).toBeNull();
});

it("shows the reviewer's comment on a rejected price", async () => {
  await renderDetail({ status: 'rejected', decisionComment: 'Below cost' });

  expect(screen.getByText('Below cost')).toBeVisible();
});
