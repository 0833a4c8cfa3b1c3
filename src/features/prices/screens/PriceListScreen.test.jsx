import { screen, userEvent, waitFor } from '@testing-library/react-native';
import {
  createDealerUser,
  createPage,
  mockApi,
  pressButton,
  renderWithProviders,
} from '../../../../dev/testing';
import { createComparison, createPrice, createPurchases } from '../../../../dev/testing/prices';
import { Route } from '../../../routes';
import { PriceRecordView } from '../components/PriceRecordView';

describe('the list', () => {
  async function openList(prices, statusCounts = {}) {
    const requests = mockApi('get', '/price-requests', createPage(prices, { statusCounts }));
    await renderWithProviders(Route.PriceList, { user: createDealerUser() });
    return requests;
  }

  it('shows the discount and the remaining quota', async () => {
    await openList([createPrice({ kind: 'special', qty: 100, remainingQty: 60 })]);

    expect(await screen.findByText('20.00% off · 60 of 100 left')).toBeVisible();
  });

  it('filters by status on the server', async () => {
    const requests = await openList([createPrice()], { inReview: 2 });

    await userEvent.press(await screen.findByRole('radio', { name: 'In review 2' }));

    await waitFor(() => expect(requests.at(-1).query.status).toBe('inReview'));
  });

  it('offers a rare status only when a price has it', async () => {
    await openList([createPrice()], { revoked: 1 });

    expect(await screen.findByRole('radio', { name: 'Revoked 1' })).toBeVisible();
    expect(screen.queryByRole('radio', { name: 'Used up' })).toBeNull();
  });

  it('offers to apply when it is empty', async () => {
    await openList([]);

    expect(await screen.findByText('No records yet')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Apply for price' })).toBeVisible();
  });
});

describe('the detail', () => {
  async function openDetail(fields) {
    mockApi('get', '/price-requests/:id', createPrice(fields));
    mockApi('get', '/price-requests/:id/purchases', createPage([]));
    await renderWithProviders(Route.PriceDetail, { params: { id: 'price-1' } });
    await screen.findByText('¥80.00');
  }

  it('revokes with a reason', async () => {
    const requests = mockApi('post', '/price-requests/price-1/revoke', createPrice());
    await openDetail({ allowedActions: ['revoke'] });

    await pressButton('Revoke');
    await userEvent.paste(screen.getByLabelText('Reason'), 'Volume was not met');
    await pressButton('Revoke price');

    expect(await screen.findByText('Price revoked')).toBeOnTheScreen();
    expect(requests[0].body).toEqual({ reason: 'Volume was not met' });
  });

  it('hides Revoke when the server does not allow it', async () => {
    await openDetail({ allowedActions: ['renew'] });

    expect(screen.queryByRole('button', { name: 'Revoke' })).toBeNull();
  });

  it("shows the reviewer's comment on a rejected price", async () => {
    await openDetail({ status: 'rejected', decisionComment: 'Below cost' });

    expect(screen.getByText('Below cost')).toBeVisible();
  });
});

describe('the review', () => {
  async function openReview(fields) {
    const comparison = createComparison({ currentPrice: '90.00', difference: '-10.00' });
    const record = createPrice({ comparison, purchases: createPurchases(), ...fields });
    await renderWithProviders(<PriceRecordView process={{ state: 'pending' }} record={record} />);
  }

  it('shows the change per unit and what the dealer has bought', async () => {
    await openReview();

    expect(await screen.findByText('−¥10.00')).toBeVisible();
    expect(screen.getByText('240 pcs')).toBeVisible();
  });

  it('says that a price whose dates have passed cannot be approved', async () => {
    await openReview({ daysLeft: -1 });

    expect(await screen.findByText(/can no longer be approved/)).toBeVisible();
  });
});
