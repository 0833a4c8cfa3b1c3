import { screen, userEvent, waitFor } from '@testing-library/react-native';
import {
  createDealerUser,
  createPage,
  failWith,
  mockApi,
  pressButton,
  renderWithProviders,
  setConnected,
} from '../../../../dev/testing';
import { createComparison, createDealerProduct, createPrice } from '../../../../dev/testing/prices';
import { Route } from '../../../routes';

const PRICE_LABEL = 'Unit price, tax included';
const ABOVE_LIST = { discountPercent: '-10.00', difference: '10.00', isAboveList: true };

/** `figures` are the preview's answer once a price is typed. */
async function openForm({ params, figures } = {}) {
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

const typeInto = (label, text) => userEvent.paste(screen.getByLabelText(label), text);

it("shows the server's discount for the normalised price", async () => {
  const previews = await openForm({ figures: { discountPercent: '87.50', difference: '-87.50' } });

  await typeInto(PRICE_LABEL, '１２。５');

  expect(await screen.findByText('87.50%')).toBeVisible();
  expect(previews.at(-1).query.price).toBe('12.50');
});

it('says that a standing price above list has no effect', async () => {
  await openForm({ figures: ABOVE_LIST });

  await typeInto(PRICE_LABEL, '110');

  expect(await screen.findByText(/would have no effect/)).toBeVisible();
});

it('says that a special price cannot be above list', async () => {
  await openForm({ params: { kind: 'special' }, figures: ABOVE_LIST });

  await typeInto(PRICE_LABEL, '110');

  expect(await screen.findByText(/can't be above the list price of ¥100.00/)).toBeVisible();
});

it('names the price that the request would replace', async () => {
  await openForm({ figures: { difference: '-5.00', replacedPrice: '85.00' } });

  await typeInto(PRICE_LABEL, '80');

  expect(await screen.findByText(/replaces the dealer price of ¥85.00/)).toBeVisible();
});

it('asks for a quota in place of the default minimum for a special price', async () => {
  await openForm();

  await userEvent.press(screen.getByRole('radio', { name: 'Special price' }));

  expect(screen.getByLabelText('Total quota')).toHaveDisplayValue('');
});

it("sends the request for the user's own dealer", async () => {
  const requests = mockApi('post', '/price-requests', createPrice());
  await openForm();

  await typeInto(PRICE_LABEL, '¥ 80');
  await typeInto('Reason', 'Annual agreement');
  await pressButton('Submit');

  await waitFor(() => expect(requests).toHaveLength(1));
  expect(requests[0].body).toMatchObject({ dealerId: 'dealer-1', price: '80.00', qty: 1 });
});

it("shows the server's refusal beside the price and keeps what was typed", async () => {
  const fieldErrors = { price: { code: 'specialAboveList', params: { listPrice: '75.00' } } };
  mockApi('post', '/price-requests', failWith(422, 'specialAboveList', { fieldErrors }));
  await openForm();

  await typeInto(PRICE_LABEL, '80');
  await typeInto('Reason', 'Annual agreement');
  await pressButton('Submit');

  expect(await screen.findByText(/list price of ¥75.00/)).toBeVisible();
  expect(screen.getByLabelText(PRICE_LABEL)).toHaveDisplayValue('80');
});

it('reopens a rejected request prefilled', async () => {
  mockApi('get', '/processes/process-1', { record: createPrice({ status: 'rejected', qty: 5 }) });

  await openForm({ params: { sourceProcessId: 'process-1' } });

  expect(screen.getByLabelText(PRICE_LABEL)).toHaveDisplayValue('80.00');
  expect(screen.getByLabelText('Minimum per order')).toHaveDisplayValue('5');
});

it('disables Submit when offline', async () => {
  await openForm();

  await setConnected(false);

  expect(screen.getByRole('button', { name: 'Submit' })).toBeDisabled();
});
