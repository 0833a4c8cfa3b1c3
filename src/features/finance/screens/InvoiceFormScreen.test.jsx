import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { createPage, failWith, mockApi, renderWithProviders } from '../../../../dev/testing';
import {
  createAccountant,
  createInvoiceShipment,
  mockAccount,
} from '../../../../dev/testing/finance';
import { Route } from '../../../routes';

const pressButton = (name) => userEvent.press(screen.getByRole('button', { name }));
const fillField = (label, text) => userEvent.paste(screen.getByLabelText(label), text);
const failField = (field, code, params = {}) =>
  failWith(409, code, { params, fieldErrors: { [field]: { code, params } } });

async function renderForm(route) {
  mockAccount();
  mockApi('get', '/dealers', createPage([]));
  mockApi('get', '/finance/uninvoiced-dealers', createPage([]));
  await renderWithProviders(route, { user: createAccountant(), params: { dealerId: 'dealer-1' } });
  await screen.findByText('Huadong Electric Trading');
}

describe('the invoice form', () => {
  const first = createInvoiceShipment({ id: 'shipment-1', no: 'SH-1' });
  const second = createInvoiceShipment({ id: 'shipment-2', no: 'SH-2' });
  const third = createInvoiceShipment({ id: 'shipment-3', no: 'SH-3' });
  const mockShipments = (...shipments) =>
    mockApi('get', '/dealers/:id/uninvoiced-shipments', createPage(shipments));

  async function renderInvoiceForm() {
    mockShipments(first, second);
    mockApi('post', '/invoices/quote', ({ body }) => ({
      amount: `${body.shipmentIds.length}000.00`,
      taxAmount: '1.00',
    }));
    await renderForm(Route.InvoiceForm);
    await screen.findByText('¥2,000.00');
  }

  it('starts with every uninvoiced shipment', async () => {
    await renderInvoiceForm();

    expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(2);
  });

  it('leaves a cleared shipment out of the total and the request', async () => {
    const requests = mockApi('post', '/invoices', {});
    await renderInvoiceForm();

    await userEvent.press(screen.getByRole('checkbox', { name: /SH-1/ }));
    await screen.findByText('¥1,000.00');
    await fillField('Invoice number', '26310041');
    await pressButton('Save');

    await waitFor(() => expect(requests[0].body.shipmentIds).toEqual(['shipment-2']));
  });

  it('drops a shipment that was invoiced meanwhile, and does not select a new one', async () => {
    mockApi('post', '/invoices', failField('shipmentIds', 'shipmentNotInvoiceable'));
    await renderInvoiceForm();
    mockShipments(second, third);

    await fillField('Invoice number', '26310041');
    await pressButton('Save');

    await screen.findByText('¥1,000.00');
    expect(screen.getByRole('checkbox', { name: /SH-3/ })).not.toBeChecked();
    expect(screen.getByText(/has just been invoiced or voided/)).toBeVisible();
  });
});

describe('the receipt form', () => {
  async function submitReceipt(amount) {
    await renderForm(Route.ReceiptForm);
    await fillField('Amount received', amount);
    await fillField('Receipt number', 'RC-1207');
    await pressButton('Save');
  }

  it('sends an amount as the server reads it', async () => {
    const requests = mockApi('post', '/receipts', {});

    await submitReceipt('¥ 1,200。5');

    await waitFor(() => expect(requests[0].body.amount).toBe('1200.50'));
  });

  it('keeps what was typed when the number is in use', async () => {
    mockApi('post', '/receipts', failField('no', 'numberInUse'));

    await submitReceipt('80');

    expect(await screen.findByText('This number is already recorded.')).toBeVisible();
    expect(screen.getByLabelText('Amount received')).toHaveDisplayValue('80');
  });

  it('names the first open date when the month is closed', async () => {
    mockApi('post', '/receipts', failField('date', 'monthClosed', { firstOpenDate: '2027-01-01' }));

    await submitReceipt('80');

    expect(await screen.findByText(/Choose 1 Jan 2027 or later/)).toBeVisible();
  });
});

describe('the adjustment form', () => {
  async function fillAdjustment() {
    await renderForm(Route.AdjustmentForm);
    await fillField('Amount', '80');
    await fillField('Reason', 'Freight');
  }

  it.each([
    ['Dealer owes less', '-80.00'],
    ['Dealer owes more', '80.00'],
  ])('sends "%s" as %s', async (direction, expectedAmount) => {
    const requests = mockApi('post', '/adjustments', {});
    await fillAdjustment();

    await userEvent.press(screen.getByRole('radio', { name: direction }));
    await pressButton('Post adjustment');

    await waitFor(() => expect(requests[0].body.amount).toBe(expectedAmount));
  });

  it('does not assume a direction', async () => {
    await fillAdjustment();

    await pressButton('Post adjustment');

    expect(await screen.findByText('This is required.')).toBeVisible();
  });
});
