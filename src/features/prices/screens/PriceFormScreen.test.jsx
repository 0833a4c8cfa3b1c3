import { screen, waitFor } from '@testing-library/react-native';
import {
  createComparison,
  createDealer,
  createDealerProduct,
  createDealerUser,
  createPage,
  createPrice,
  failField,
  fillField,
  mockApi,
  pressButton,
  pressControl,
  renderWithProviders,
  setConnected,
} from '../../../../dev/testing';
import { Route } from '../../../routes';

const PRICE_LABEL = 'Unit price, tax included';
const ABOVE_LIST = { discountPercent: '-10.00', difference: '10.00', isAboveList: true };

/** `figures` are the preview's answer once a price is typed. */
async function renderForm({ params, figures } = {}) {
  const product = createDealerProduct();
  mockApi('get', '/dealers/:id/products', createPage([product]));
  const previews = mockApi('get', '/price-requests/preview', ({ query }) => ({
    ...createComparison(query.price ? figures : undefined),
    dealer: { id: 'dealer-1', name: 'Huadong Electric Trading' },
    product,
    pendingPrice: null,
  }));
  await renderWithProviders(Route.PriceForm, {
    user: createDealerUser(),
    params: { productId: product.id, ...params },
    screens: { [Route.ProcessDetail]: () => null },
  });
  await screen.findByText('Price today');
  return previews;
}

it("shows the server's discount for the normalised price", async () => {
  const previews = await renderForm({
    figures: { discountPercent: '87.50', difference: '-87.50' },
  });

  await fillField(PRICE_LABEL, '１２。５');

  expect(await screen.findByText('87.50%')).toBeVisible();
  expect(previews.at(-1).query.price).toBe('12.50');
});

it('says that a standing price above list has no effect', async () => {
  await renderForm({ figures: ABOVE_LIST });

  await fillField(PRICE_LABEL, '110');

  expect(await screen.findByText(/would have no effect/)).toBeVisible();
});

it('says that a special price cannot be above list', async () => {
  await renderForm({ params: { kind: 'special' }, figures: ABOVE_LIST });

  await fillField(PRICE_LABEL, '110');

  expect(await screen.findByText(/can't be above the list price of ¥100.00/)).toBeVisible();
});

it('names the price that the request would replace', async () => {
  await renderForm({ figures: { difference: '-5.00', replacedPrice: '85.00' } });

  await fillField(PRICE_LABEL, '80');

  expect(await screen.findByText(/replaces the dealer price of ¥85.00/)).toBeVisible();
});

it('asks for a quota in place of the default minimum for a special price', async () => {
  await renderForm();

  await pressControl('radio', 'Special price');

  expect(screen.getByLabelText('Total quota')).toHaveDisplayValue('');
});

it("sends the request for the user's own dealer", async () => {
  const requests = mockApi('post', '/price-requests', createPrice());
  await renderForm();

  await fillField(PRICE_LABEL, '¥ 80');
  await fillField('Reason', 'Annual agreement');
  await pressButton('Submit for review');

  await waitFor(() => expect(requests).toHaveLength(1));
  expect(requests[0].body).toMatchObject({ dealerId: 'dealer-1', price: '80.00', qty: 1 });
});

it("shows the server's refusal beside the price and keeps what was typed", async () => {
  mockApi(
    'post',
    '/price-requests',
    failField(422, 'price', 'specialAboveList', { listPrice: '75.00' }),
  );
  await renderForm();

  await fillField(PRICE_LABEL, '80');
  await fillField('Reason', 'Annual agreement');
  await pressButton('Submit for review');

  expect(await screen.findByText(/list price of ¥75.00/)).toBeVisible();
  expect(screen.getByLabelText(PRICE_LABEL)).toHaveDisplayValue('80');
});

it('reopens a rejected request prefilled', async () => {
  mockApi('get', '/processes/process-1', { record: createPrice({ status: 'rejected', qty: 5 }) });

  await renderForm({ params: { sourceProcessId: 'process-1' } });

  expect(screen.getByLabelText(PRICE_LABEL)).toHaveDisplayValue('80.00');
  expect(screen.getByLabelText('Minimum per order')).toHaveDisplayValue('5');
});

it('disables Submit when offline', async () => {
  await renderForm();

  await setConnected(false);

  expect(screen.getByRole('button', { name: 'Submit for review' })).toBeDisabled();
});

it('keeps the product when the same dealer is chosen again', async () => {
  const product = createDealerProduct();
  mockApi('get', '/dealers', createPage([createDealer()]));
  mockApi('get', '/dealers/:id/products', createPage([product]));
  mockApi('get', '/price-requests/preview', {
    ...createComparison(),
    dealer: createDealer(),
    product,
  });
  await renderWithProviders(Route.PriceForm);
  await screen.findByText('Price today');

  await pressButton(/^Dealer, Huadong/);
  await pressControl('radio', /Huadong/);

  expect(screen.getByRole('button', { name: 'Product, Servo drive' })).toBeVisible();
});
