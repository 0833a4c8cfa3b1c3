import { screen } from '@testing-library/react-native';
import {
  createPage,
  createTermChange,
  mockApi,
  mockDealer,
  renderWithProviders,
} from '../../../../dev/testing';
import { Route } from '../../../routes';

it('lists a pending change with its reviewer and both values', async () => {
  mockDealer({ hasTermsInReview: true, allowedActions: [] });
  mockApi('get', '/payment-terms', createPage([createTermChange()]));
  await renderWithProviders(Route.DealerDetail, { params: { id: 'dealer-1', tab: 'terms' } });

  expect(await screen.findByText('Waiting for Zhang Min')).toBeVisible();
  expect(screen.getByLabelText('Payment period: from 45 days to 60 days')).toBeVisible();
});
