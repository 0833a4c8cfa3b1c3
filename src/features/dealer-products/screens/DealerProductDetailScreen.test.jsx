import { screen, userEvent, waitFor } from '@testing-library/react-native';
import {
  createPage,
  failWith,
  mockApi,
  pressButton,
  renderWithProviders,
} from '../../../../dev/testing';
import {
  createAuthorisation,
  createDealerProduct,
  createPrice,
  createPurchases,
} from '../../../../dev/testing/prices';
import { Text } from '../../../design-system';
import { Route } from '../../../routes';

describe("a dealer's product", () => {
  const PATH = '/dealers/dealer-1/products/product-1';

  const createDetail = (fields) =>
    createDealerProduct({
      dealerId: 'dealer-1',
      isOnOffer: true,
      authorisation: createAuthorisation(),
      purchases: createPurchases(),
      allowedActions: [],
      ...fields,
    });

  async function openProduct(answer, screens) {
    const purchase = {
      orderId: 'order-1',
      orderNo: 'SO-202701-0148',
      confirmedAt: '2027-01-05T02:00:00Z',
      qty: 20,
      unitPrice: '80.00',
      priceSource: 'price',
      amount: '1600.00',
    };
    mockApi('get', PATH, answer);
    mockApi('get', `${PATH}/purchases`, createPage([purchase]));
    mockApi('get', '/price-requests', createPage([createPrice({ status: 'replaced' })]));
    const params = { dealerId: 'dealer-1', productId: 'product-1' };
    await renderWithProviders(Route.DealerProductDetail, { params, screens });
  }

  it('lists its price history', async () => {
    await openProduct(createDetail());

    expect(await screen.findByText('Replaced')).toBeVisible();
  });

  it('lists its purchases', async () => {
    await openProduct(createDetail());

    await userEvent.press(await screen.findByRole('tab', { name: 'Purchases' }));

    expect(await screen.findByText('20 pcs × ¥80.00')).toBeVisible();
  });

  it('opens Special price prefilled', async () => {
    const PriceForm = ({ route }) => <Text>{Object.values(route.params).join(' ')}</Text>;
    await openProduct(createDetail({ allowedActions: ['requestPrice'] }), { PriceForm });

    await userEvent.press(await screen.findByRole('button', { name: 'Special price' }));

    expect(await screen.findByText('dealer-1 product-1 special')).toBeVisible();
  });

  it('says why it cannot be ordered', async () => {
    const authorisation = createAuthorisation({ status: 'expired', daysLeft: -3 });
    await openProduct(createDetail({ isOnOffer: false, authorisation }));

    expect(await screen.findByText(/product line has expired/)).toBeVisible();
  });

  it('is not found outside the scope', async () => {
    await openProduct(failWith(404, 'notFound'));

    expect(await screen.findByText('Not found')).toBeVisible();
  });
});

describe('Expiring', () => {
  async function openExpiring({ lines = [], prices = [] }) {
    const items = [
      ...lines.map((authorisation) => ({ id: authorisation.id, authorisation })),
      ...prices.map((price) => ({ id: price.id, price })),
    ];
    mockApi('get', '/expiries', createPage(items, { kindCounts: {} }));
    mockApi('get', '/authorisations', createPage(lines));
    await renderWithProviders(Route.ExpiringList);
  }

  it('renews all lines to a year after the latest one ends', async () => {
    const renewals = mockApi('post', '/authorisations/renew', []);
    const lines = [
      createAuthorisation({ id: 'a1', validTo: '2099-03-05' }),
      createAuthorisation({ id: 'a2', validTo: '2099-03-20' }),
    ];
    await openExpiring({ lines });

    await userEvent.press(await screen.findByRole('button', { name: 'Renew all 2 product lines' }));
    await pressButton('Confirm renewal');

    const expected = { authorisationIds: ['a1', 'a2'], validTo: '2100-03-20' };
    await waitFor(() => expect(renewals[0]?.body).toEqual(expected));
  });

  it('offers no second renewal while one is in review', async () => {
    await openExpiring({ prices: [createPrice({ daysLeft: 5, isRenewalInReview: true })] });

    expect(await screen.findByText('Renewal in review')).toBeVisible();
    expect(screen.queryByRole('button', { name: /^Renew / })).toBeNull();
  });
});

describe('authorising', () => {
  it('disables a line that is already authorised', async () => {
    const lines = [
      { id: 'line-1', name: 'Servo systems', productCount: 6 },
      { id: 'line-2', name: 'Sensors', productCount: 3 },
    ];
    mockApi('get', '/dealers/dealer-1', { id: 'dealer-1', name: 'Huadong', region: 'Shanghai' });
    mockApi('get', '/authorisations', createPage([createAuthorisation()]));
    mockApi('get', '/product-lines', createPage(lines));
    await renderWithProviders(Route.AuthorisationForm, { params: { dealerId: 'dealer-1' } });

    expect(await screen.findByRole('checkbox', { name: /Servo systems/ })).toBeDisabled();
    expect(screen.getByRole('checkbox', { name: /Sensors/ })).toBeEnabled();
  });
});
