import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import {
  createOrderLine,
  createShipment,
  failField,
  mockApi,
  pressButton,
  pressControl,
  renderWithProviders,
  setConnected,
} from '../../../../dev/testing';
import { Route } from '../../../routes';

async function renderForm(fields) {
  mockApi('get', '/shipments/:id', createShipment());
  mockApi('get', '/shipments/form', {
    orderId: 'order-1',
    orderNo: 'SO-202701-0001',
    status: 'shipped',
    dealerName: 'Huadong Electric Trading',
    deliveryAddress: '88 Shenbin Road',
    requestedDate: '2027-01-20',
    lines: [createOrderLine(1, { remainingQty: 4 }), createOrderLine(2, { remainingQty: 10 })],
    recentCarriers: ['Deppon'],
    ...fields,
  });
  await renderWithProviders(Route.ShipmentForm, { params: { orderId: 'order-1' } });
  await fireEvent.changeText(await screen.findByLabelText('Tracking number'), 'DPK300');
}

const getSubmitButton = () => screen.getByRole('button', { name: 'Record shipment' });
const enterQuantity = (productName, text) =>
  fireEvent.changeText(screen.getByLabelText(`Quantity of ${productName}`), text);

async function submitAndGetBody() {
  const requests = mockApi('post', '/shipments', createShipment());
  await userEvent.press(getSubmitButton());
  await waitFor(() => expect(requests).toHaveLength(1));
  return requests[0].body;
}

it('ships what remains, with the sole recent carrier', async () => {
  await renderForm();

  expect(await submitAndGetBody()).toEqual({
    orderId: 'order-1',
    carrier: 'Deppon',
    trackingNo: 'DPK300',
    lines: [
      { productId: 'product-1', qty: 4 },
      { productId: 'product-2', qty: 10 },
    ],
  });
});

it('leaves out a line whose quantity is 0', async () => {
  await renderForm();

  await enterQuantity('Drive 1', '0');

  expect((await submitAndGetBody()).lines).toEqual([{ productId: 'product-2', qty: 10 }]);
});

it('fills the carrier from a suggestion', async () => {
  await renderForm({ recentCarriers: ['Deppon', 'SF Express'] });

  await pressControl('radio', 'SF Express');

  expect(screen.getByLabelText('Carrier')).toHaveDisplayValue('SF Express');
});

it('refuses more than remains', async () => {
  await renderForm();

  await enterQuantity('Drive 1', '5');
  await userEvent.press(getSubmitButton());

  expect(await screen.findByText('Enter 4 or less.')).toBeVisible();
});

it("shows the server's refusal on the line that it concerns", async () => {
  mockApi('post', '/shipments', failField(422, 'lines.0.qty', 'exceedsRemaining', { max: 3 }));
  await renderForm();
  await enterQuantity('Drive 1', '0');
  await userEvent.press(getSubmitButton());
  const error = await screen.findByText('Only 3 left to ship.');

  await enterQuantity('Drive 2', '3');

  await waitFor(() => expect(error).not.toBeOnTheScreen());
});

it('disables submitting when every quantity is 0', async () => {
  await renderForm();

  await pressButton('Set all to 0');

  expect(screen.getByText('Enter a quantity for at least one product.')).toBeVisible();
  expect(getSubmitButton()).toBeDisabled();
});

it('holds an order whose change is in review', async () => {
  await renderForm({ status: 'changePending' });

  expect(screen.getByText(/A change to this order is in review/)).toBeVisible();
  expect(getSubmitButton()).toBeDisabled();
});

it('disables submitting when offline', async () => {
  await renderForm();

  await setConnected(false);

  expect(getSubmitButton()).toBeDisabled();
});

it('reads a quantity in full-width digits as all that remains', async () => {
  await renderForm();

  await enterQuantity('Drive 1', '４');

  expect(screen.getByRole('button', { name: 'Set all to 0' })).toBeVisible();
});
