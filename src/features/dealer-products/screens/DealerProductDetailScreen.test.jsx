import { screen, waitFor } from '@testing-library/react-native';
import {
  createAuthorisation,
  createDealerProduct,
  createOrderQuote,
  createPage,
  createPrice,
  createPurchases,
  failWith,
  mockApi,
  mockOrderForm,
  pressButton,
  pressControl,
  renderWithProviders,
} from '../../../../dev/testing';
import { Text } from '../../../design-system';
import { Route } from '../../../routes';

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

async function renderProduct(answer, screens) {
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
  await renderProduct(createDetail());

  expect(await screen.findByText('Replaced')).toBeVisible();
});

it('lists its purchases', async () => {
  await renderProduct(createDetail());

  await pressControl('tab', 'Purchases');

  expect(await screen.findByText('20 pcs × ¥80.00')).toBeVisible();
});

it('opens Special price prefilled', async () => {
  const PriceForm = ({ route }) => <Text>{Object.values(route.params).join(' ')}</Text>;
  await renderProduct(createDetail({ allowedActions: ['requestPrice'] }), { PriceForm });

  await pressButton('Special price');

  expect(await screen.findByText('dealer-1 product-1 special')).toBeVisible();
});

it('says why it cannot be ordered', async () => {
  const authorisation = createAuthorisation({ status: 'expired', daysLeft: -3 });
  await renderProduct(createDetail({ isOnOffer: false, authorisation }));

  expect(await screen.findByText(/product line has expired/)).toBeVisible();
});

it('is not found outside the scope', async () => {
  await renderProduct(failWith(404, 'notFound'));

  expect(await screen.findByText('Not found')).toBeVisible();
});

it('starts an order with the product as its line', async () => {
  const quoteRequests = mockApi('post', '/orders/quote', createOrderQuote());
  mockOrderForm({ source: null, lines: [] });
  await renderProduct(createDetail({ allowedActions: ['order'] }));

  await pressButton('Order this product');

  expect(await screen.findByLabelText('Servo drive quantity')).toHaveDisplayValue('1');
  await waitFor(() =>
    expect(quoteRequests[0].body.lines).toEqual([{ productId: 'product-1', qty: 1 }]),
  );
});
