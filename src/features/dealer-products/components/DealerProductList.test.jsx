import { screen, waitFor } from '@testing-library/react-native';
import {
  createAuthorisation,
  createDealerProduct,
  createDealerUser,
  createPage,
  mockApi,
  pressButton,
  pressControl,
  renderWithProviders,
  setConnected,
} from '../../../../dev/testing';
import { DealerProductList } from './DealerProductList';

const createExpiringLine = (fields) =>
  createAuthorisation({ status: 'expiring', daysLeft: 12, ...fields });

async function renderList({ product, lines = [createExpiringLine()], user } = {}) {
  const row = { authorisation: lines[0], product: createDealerProduct(product) };
  mockApi('get', '/authorisations', createPage(lines));
  const requests = mockApi('get', '/dealers/dealer-1/catalog', createPage([row]));
  await renderWithProviders(<DealerProductList dealerId="dealer-1" />, { user });
  await screen.findByText('Servo drive');
  return requests;
}

it("shows a special price's discount and remaining quota", async () => {
  const quota = { qty: 100, remainingQty: 60 };
  await renderList({ product: { priceSource: 'special', discountPercent: '14.81', quota } });

  expect(screen.getByText('Special price · 14.81% off · 60 of 100 left')).toBeVisible();
});

it('shows the price of a request in review', async () => {
  await renderList({ product: { pendingPrice: '88.00' } });

  expect(screen.getByText('¥88.00 in review')).toBeVisible();
});

it('shows the quantity bought', async () => {
  await renderList({ product: { purchasedQty: 1200 } });

  expect(screen.getByText('SD-750 · 1,200 pcs in 12 months')).toBeVisible();
});

it('shows no price for an excluded product', async () => {
  await renderList({ product: { isExcluded: true } });

  expect(screen.queryByText('¥100.00')).toBeNull();
});

it('filters on the server', async () => {
  const requests = await renderList();

  await pressControl('radio', 'Own price');

  await waitFor(() => expect(requests.at(-1).query.filter).toBe('ownPrice'));
});

it('lists the authorisations alone under Product lines', async () => {
  await renderList({
    lines: [createExpiringLine(), createAuthorisation({ id: 'a2', productLineName: 'Sensors' })],
  });

  await pressControl('radio', 'Product lines');

  expect(await screen.findByText('Sensors')).toBeVisible();
  expect(screen.queryByText('Servo drive')).toBeNull();
});

it('renews a second line together with the first', async () => {
  const renewals = mockApi('post', '/authorisations/renew', []);
  await renderList({
    lines: [createExpiringLine(), createExpiringLine({ id: 'a2', productLineName: 'Sensors' })],
  });

  await pressButton('Renew Servo systems');
  await pressControl('checkbox', /Sensors/);
  await pressButton('Confirm renewal');

  await waitFor(() =>
    expect(renewals[0]?.body.authorisationIds).toEqual(['authorisation-1', 'a2']),
  );
});

it('needs a reason to revoke a line', async () => {
  const revocations = mockApi('post', '/authorisations/:id/revoke');
  await renderList();

  await pressButton('More actions for Servo systems');
  await pressButton('Revoke authorisation');
  await pressButton('Revoke authorisation');

  expect(await screen.findByText('This is required.')).toBeVisible();
  expect(revocations).toEqual([]);
});

it('is read-only for a dealer', async () => {
  await renderList({ user: createDealerUser({ permissions: ['price.read'] }) });

  expect(screen.getByText('Expires in 12 days')).toBeVisible();
  expect(screen.queryByRole('button', { name: /Renew|Authorise/ })).toBeNull();
});

it('keeps the rows and disables Renew when offline', async () => {
  await renderList();

  await setConnected(false);

  expect(screen.getByText('Servo drive')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Renew Servo systems' })).toBeDisabled();
});
