import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  createCreditProjection,
  createOrder,
  createOrderQuote,
  dropConnection,
  failWith,
  mockApi,
  pressButton,
  renderReorderForm,
  setConnected,
} from '../../../../dev/testing';

const pressSubmit = () => pressButton('Submit order');

it('names the shortfall and the reviewer when the quote is over the limit', async () => {
  const credit = createCreditProjection({ excess: '500.00' });
  await renderReorderForm({
    quote: createOrderQuote({ isOverLimit: true, credit, reviewer: { name: 'Chen Wei' } }),
  });

  expect(await screen.findByText('¥500.00 over your credit limit')).toBeVisible();
  expect(screen.getByText(/Chen Wei will review this order/)).toBeVisible();
});

it('sends the quoted total with the order', async () => {
  const requests = mockApi('post', '/orders', failWith(409, 'dealerSuspended'));
  await renderReorderForm();

  await pressSubmit();

  await screen.findByText('This dealer is suspended.');
  expect(requests[0].body).toMatchObject({
    lines: [{ productId: 'product-1', qty: 10 }],
    expectedTotal: '1000.00',
  });
});

it('disables Submit until the quote matches what was typed', async () => {
  await renderReorderForm();
  await screen.findByRole('button', { name: 'Submit order', disabled: false });

  await fireEvent.changeText(screen.getByLabelText('Drive 1 quantity'), '11');

  expect(screen.getByRole('button', { name: 'Submit order' })).toBeDisabled();
});

it('explains a quantity that is not a whole number', async () => {
  await renderReorderForm();

  await fireEvent.changeText(screen.getByLabelText('Drive 1 quantity'), '1.5');
  await pressSubmit();

  expect((await screen.findAllByText('Enter a whole number.'))[0]).toBeVisible();
});

it('names the products that a reorder leaves out', async () => {
  await renderReorderForm({ unavailableProductNames: ['Old drive', 'Old motor'] });

  expect(screen.getByText('Old drive, Old motor')).toBeVisible();
});

it('keeps the idempotency key although the quote changed after a lost response', async () => {
  const requests = mockApi('post', '/orders', dropConnection);
  await renderReorderForm();
  await pressSubmit();
  await screen.findByRole('button', { name: 'Retry' });
  mockApi('post', '/orders/quote', createOrderQuote({ total: '1200.00' }));
  await setConnected(false);
  await setConnected(true);

  await pressSubmit();

  await waitFor(() => expect(requests).toHaveLength(2));
  expect(requests[1].idempotencyKey).toBe(requests[0].idempotencyKey);
});

it('shares the key of a lost submit with Save draft', async () => {
  const requests = mockApi('post', '/orders', dropConnection);
  await renderReorderForm();
  await pressSubmit();
  await screen.findByRole('button', { name: 'Retry' });

  await pressButton('Save draft');

  await waitFor(() => expect(requests).toHaveLength(2));
  expect(requests[1].idempotencyKey).toBe(requests[0].idempotencyKey);
});

it('leads to the order that an earlier attempt created', async () => {
  const order = createOrder({ id: 'order-2', no: 'SO-202701-0002' });
  mockApi('post', '/orders', failWith(409, 'idempotencyKeyReused', { params: { result: order } }));
  mockApi('get', '/orders/order-2', order);
  await renderReorderForm();
  await pressSubmit();
  await screen.findByText('Your earlier attempt was saved, without these changes.');

  await pressButton('View');

  expect(await screen.findByText('SO-202701-0002')).toBeVisible();
});
