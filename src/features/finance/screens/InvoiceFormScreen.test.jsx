import { screen, waitFor } from '@testing-library/react-native';
import {
  createInvoiceShipment,
  createPage,
  failField,
  fillField,
  mockApi,
  pressButton,
  pressControl,
  renderFinanceForm,
} from '../../../../dev/testing';
import { Route } from '../../../routes';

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
  await renderFinanceForm(Route.InvoiceForm);
  await screen.findByText('¥2,000.00');
}

it('starts with every uninvoiced shipment', async () => {
  await renderInvoiceForm();

  expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(2);
});

it('leaves a cleared shipment out of the total and the request', async () => {
  const requests = mockApi('post', '/invoices', {});
  await renderInvoiceForm();

  await pressControl('checkbox', /SH-1/);
  await screen.findByText('¥1,000.00');
  await fillField('Invoice number', '26310041');
  await pressButton('Save');

  await waitFor(() => expect(requests[0].body.shipmentIds).toEqual(['shipment-2']));
});

async function submitAfterShipmentsChange() {
  mockApi('post', '/invoices', failField(409, 'shipmentIds', 'shipmentNotInvoiceable'));
  await renderInvoiceForm();
  mockShipments(second, third);
  await fillField('Invoice number', '26310041');
  await pressButton('Save');
  await screen.findByText('¥1,000.00');
}

it('says that a shipment was invoiced meanwhile', async () => {
  await submitAfterShipmentsChange();

  expect(screen.getByText(/has just been invoiced or voided/)).toBeVisible();
});

it('does not select a shipment that appeared meanwhile', async () => {
  await submitAfterShipmentsChange();

  expect(screen.getByRole('checkbox', { name: /SH-3/ })).not.toBeChecked();
});
