import { screen, userEvent } from '@testing-library/react-native';
import {
  createPage,
  failWith,
  mockApi,
  pressButton,
  renderWithProviders,
} from '../../../../dev/testing';
import { Route } from '../../../routes';

const createOrder = (fields) => ({
  id: 'order-1',
  no: 'SO-202701-0001',
  status: 'confirmed',
  value: '1000.00',
  submittedValue: '1000.00',
  lineCount: 1,
  firstProductName: 'Servo drive 750 W',
  createdAt: '2027-01-05T02:00:00Z',
  ...fields,
});

const createContract = (fields) => ({
  id: 'contract-1',
  no: 'HT-2027-001',
  dealerId: 'dealer-1',
  dealerName: 'Huadong Electric Trading',
  dealerTermDays: 45,
  state: 'pending',
  processId: 'process-1',
  currentReviewerName: 'Zhang Min',
  amount: '1000.00',
  ordersTotal: '1000.00',
  difference: '0.00',
  paymentClause: '30% in advance',
  note: '',
  orderCount: 1,
  orders: [createOrder()],
  history: [{ userName: 'Chen Wei', comment: '', time: '2027-01-05T02:00:00Z' }],
  allowedActions: [],
  createdAt: '2027-01-05T02:00:00Z',
  ...fields,
});

function renderDetail(fields) {
  mockApi('get', '/contracts/:id', createContract(fields));
  return renderWithProviders(Route.ContractDetail, { params: { id: 'contract-1' } });
}

/** Opens the form on two orders, which the server sums to 3,500.00, or to 1,000.00 for one. */
function renderForm(startFields) {
  const dealer = { id: 'dealer-1', name: 'Huadong Electric Trading' };
  const orders = [createOrder(), createOrder({ id: 'order-2', no: 'SO-202701-0002' })];
  const start = { dealer, orders, source: null, unavailableOrderNumbers: [], ...startFields };
  mockApi('get', '/contracts/form', start);
  mockApi('get', '/dealers', createPage([dealer]));
  mockApi('post', '/contracts/quote', ({ body }) => ({
    ordersTotal: body.orderIds.length === 2 ? '3500.00' : '1000.00',
    difference: body.amount ? '-500.00' : '0.00',
  }));
  return renderWithProviders(Route.ContractForm, { params: { orderId: 'order-1' } });
}

it('flags a contract whose amount differs from its orders in the list', async () => {
  mockApi('get', '/contracts', createPage([createContract({ difference: '-400.00' })]));

  await renderWithProviders(Route.ContractList);

  expect(await screen.findByText('¥400.00 less than the orders')).toBeVisible();
});

it('shows what a cancelled order was worth at submission', async () => {
  const orders = [createOrder({ status: 'cancelled', value: '0.00' })];

  await renderDetail({ orders, ordersTotal: '0.00', difference: '1000.00' });

  expect(await screen.findByText('Was ¥1,000.00')).toBeVisible();
});

it('names the reviewer of a pending contract', async () => {
  await renderDetail();

  expect(await screen.findByText('Waiting for Zhang Min.')).toBeVisible();
});

it('keeps the amount equal to the sum as orders are removed', async () => {
  await renderForm();
  await screen.findByDisplayValue('3500.00');

  await pressButton('Remove SO-202701-0002');

  expect(await screen.findByDisplayValue('1000.00')).toBeVisible();
});

it('keeps a typed amount as orders are removed', async () => {
  await renderForm();
  await userEvent.paste(await screen.findByDisplayValue('3500.00'), '3000');

  await pressButton('Remove SO-202701-0002');

  await screen.findByText('The orders add up to ¥1,000.00.');
  expect(screen.getByLabelText('Contract amount')).toHaveDisplayValue('3000');
});

it("shows the server's difference for a typed amount", async () => {
  await renderForm();

  await userEvent.paste(await screen.findByDisplayValue('3500.00'), '3000');

  expect(await screen.findByText('¥500.00 less than the orders')).toBeVisible();
});

it('names the orders that a reopened contract can no longer link', async () => {
  await renderForm({ source: createContract(), unavailableOrderNumbers: ['SO-202612-0009'] });

  expect(await screen.findByText(/in another contract: SO-202612-0009/)).toBeVisible();
});

it('names an order that another contract took meanwhile', async () => {
  const error = { code: 'orderAlreadyInContract', params: { orderNumber: 'SO-202701-0002' } };
  mockApi('post', '/contracts', failWith(409, error.code, { fieldErrors: { orderIds: error } }));
  await renderForm({ source: createContract() });

  await pressButton('Submit for review');

  expect(await screen.findByText(/SO-202701-0002 is already in another contract/)).toBeVisible();
});
