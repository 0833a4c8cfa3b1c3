import { screen, waitFor } from '@testing-library/react-native';
import {
  createDealerUser,
  createPage,
  createPrice,
  mockApi,
  pressControl,
  renderWithProviders,
} from '../../../../dev/testing';
import { Route } from '../../../routes';

async function renderList(prices, statusCounts = {}) {
  const requests = mockApi('get', '/price-requests', createPage(prices, { statusCounts }));
  await renderWithProviders(Route.PriceList, { user: createDealerUser() });
  return requests;
}

it('shows the discount and the remaining quota', async () => {
  await renderList([createPrice({ kind: 'special', qty: 100, remainingQty: 60 })]);

  expect(await screen.findByText('20.00% off · 60 of 100 left')).toBeVisible();
});

it('filters by status on the server', async () => {
  const requests = await renderList([createPrice()], { inReview: 2 });

  await pressControl('radio', 'In review 2');

  await waitFor(() => expect(requests.at(-1).query.status).toBe('inReview'));
});

it('offers a rare status only when a price has it', async () => {
  await renderList([createPrice()], { revoked: 1 });

  expect(await screen.findByRole('radio', { name: 'Revoked 1' })).toBeVisible();
  expect(screen.queryByRole('radio', { name: 'Used up' })).toBeNull();
});

it('offers to apply when it is empty', async () => {
  await renderList([]);

  expect(await screen.findByText('No records yet')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Apply for price' })).toBeVisible();
});
