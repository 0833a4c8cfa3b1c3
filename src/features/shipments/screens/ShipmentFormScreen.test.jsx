import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import {
  failField,
  mockApi,
  pressButton,
  pressControl,
  renderShipmentForm,
  setConnected,
  submitShipmentForm,
} from '../../../../dev/testing';

const getSubmitButton = () => screen.getByRole('button', { name: 'Record shipment' });
const enterQuantity = (productName, text) =>
  fireEvent.changeText(screen.getByLabelText(`Quantity of ${productName}`), text);

it('ships what remains, with the sole recent carrier', async () => {
  await renderShipmentForm();

  expect(await submitShipmentForm()).toEqual({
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
  await renderShipmentForm();

  await enterQuantity('Drive 1', '0');

  expect((await submitShipmentForm()).lines).toEqual([{ productId: 'product-2', qty: 10 }]);
});

it('fills the carrier from a suggestion', async () => {
  await renderShipmentForm({ recentCarriers: ['Deppon', 'SF Express'] });

  await pressControl('radio', 'SF Express');

  expect(screen.getByLabelText('Carrier')).toHaveDisplayValue('SF Express');
});

it('refuses more than remains', async () => {
  await renderShipmentForm();

  await enterQuantity('Drive 1', '5');
  await userEvent.press(getSubmitButton());

  expect(await screen.findByText('Enter 4 or less.')).toBeVisible();
});

it("shows the server's refusal on the line that it concerns", async () => {
  mockApi('post', '/shipments', failField(422, 'lines.0.qty', 'exceedsRemaining', { max: 3 }));
  await renderShipmentForm();
  await enterQuantity('Drive 1', '0');
  await userEvent.press(getSubmitButton());
  const error = await screen.findByText('Only 3 left to ship.');

  await enterQuantity('Drive 2', '3');

  await waitFor(() => expect(error).not.toBeOnTheScreen());
});

it('disables submitting when every quantity is 0', async () => {
  await renderShipmentForm();

  await pressButton('Set all to 0');

  expect(screen.getByText('Enter a quantity for at least one product.')).toBeVisible();
  expect(getSubmitButton()).toBeDisabled();
});

it('holds an order whose change is in review', async () => {
  await renderShipmentForm({ status: 'changePending' });

  expect(screen.getByText(/A change to this order is in review/)).toBeVisible();
  expect(getSubmitButton()).toBeDisabled();
});

it('disables submitting when offline', async () => {
  await renderShipmentForm();

  await setConnected(false);

  expect(getSubmitButton()).toBeDisabled();
});

it('reads a quantity in full-width digits as all that remains', async () => {
  await renderShipmentForm();

  await enterQuantity('Drive 1', '４');

  expect(screen.getByRole('button', { name: 'Set all to 0' })).toBeVisible();
});
