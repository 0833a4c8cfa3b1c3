import { screen } from '@testing-library/react-native';
import {
  createComparison,
  createPrice,
  createPurchases,
  renderWithProviders,
} from '../../../../dev/testing';
import { PriceRecordView } from './PriceRecordView';

async function renderReview(fields) {
  const comparison = createComparison({ currentPrice: '90.00', difference: '-10.00' });
  const record = createPrice({ comparison, purchases: createPurchases(), ...fields });
  await renderWithProviders(<PriceRecordView process={{ state: 'pending' }} record={record} />);
}

it('shows the change per unit', async () => {
  await renderReview();

  expect(await screen.findByText('−¥10.00')).toBeVisible();
});

it('shows what the dealer has bought', async () => {
  await renderReview();

  expect(await screen.findByText('240 pcs')).toBeVisible();
});

it('says that a price whose dates have passed cannot be approved', async () => {
  await renderReview({ daysLeft: -1 });

  expect(await screen.findByText(/can no longer be approved/)).toBeVisible();
});
