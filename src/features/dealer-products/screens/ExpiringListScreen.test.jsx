import { screen, waitFor } from '@testing-library/react-native';
import {
  createAuthorisation,
  createPage,
  createPrice,
  mockApi,
  pressButton,
  renderWithProviders,
} from '../../../../dev/testing';
import { Route } from '../../../routes';

async function renderExpiring({ lines = [], prices = [], kindCounts = {} }) {
  const items = [
    ...lines.map((authorisation) => ({ id: authorisation.id, authorisation })),
    ...prices.map((price) => ({ id: price.id, price })),
  ];
  mockApi('get', '/expiries', createPage(items, { kindCounts }));
  mockApi('get', '/authorisations', createPage(lines));
  await renderWithProviders(Route.ExpiringList);
}

it('renews all lines to a year after the latest one ends', async () => {
  const renewals = mockApi('post', '/authorisations/renew', []);
  const lines = [
    createAuthorisation({ id: 'a1', validTo: '2099-03-05' }),
    createAuthorisation({ id: 'a2', validTo: '2099-03-20' }),
  ];
  await renderExpiring({ lines });

  await pressButton('Renew all 2 product lines');
  await pressButton('Confirm renewal');

  const expected = { authorisationIds: ['a1', 'a2'], validTo: '2100-03-20' };
  await waitFor(() => expect(renewals[0]?.body).toEqual(expected));
});

it('shows a count that has reached its cap as 99+', async () => {
  await renderExpiring({ prices: [createPrice({ daysLeft: 5 })], kindCounts: { price: 100 } });

  expect(await screen.findByText(/ 99\+$/)).toBeVisible();
});

it('offers no second renewal while one is in review', async () => {
  await renderExpiring({ prices: [createPrice({ daysLeft: 5, isRenewalInReview: true })] });

  expect(await screen.findByText('Renewal in review')).toBeVisible();
  expect(screen.queryByRole('button', { name: /^Renew / })).toBeNull();
});
