import { screen, userEvent } from '@testing-library/react-native';
import {
  createContract,
  createLinkedOrder,
  createPage,
  failField,
  mockApi,
  pressButton,
  renderWithProviders,
} from '../../../../dev/testing';
import { Route } from '../../../routes';

/** Opens the form on two orders, which the server sums to 3,500.00, or to 1,000.00 for one. */
function renderForm(fields) {
  const dealer = { id: 'dealer-1', name: 'Huadong Electric Trading' };
  const orders = [createLinkedOrder(), createLinkedOrder({ id: 'order-2', no: 'SO-202701-0002' })];
  const formData = { dealer, orders, source: null, unavailableOrderNumbers: [], ...fields };
  mockApi('get', '/contracts/form', formData);
  mockApi('get', '/dealers', createPage([dealer]));
  mockApi('post', '/contracts/quote', ({ body }) => ({
    ordersTotal: body.orderIds.length === 2 ? '3500.00' : '1000.00',
    difference: body.amount ? '-500.00' : '0.00',
  }));
  return renderWithProviders(Route.ContractForm, { params: { orderId: 'order-1' } });
}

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
  const params = { orderNumber: 'SO-202701-0002' };
  mockApi('post', '/contracts', failField(409, 'orderIds', 'orderAlreadyInContract', params));
  await renderForm({ source: createContract() });

  await pressButton('Submit for review');

  expect(await screen.findByText(/SO-202701-0002 is already in another contract/)).toBeVisible();
});
