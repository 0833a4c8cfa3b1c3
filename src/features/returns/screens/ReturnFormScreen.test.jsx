import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  createDealerUser,
  createOrder,
  createOrderLine,
  createReturn,
  failField,
  mockApi,
  pressButton,
  renderWithProviders,
} from '../../../../dev/testing';
import { Route } from '../../../routes';

const createLines = (...returnableQuantities) =>
  returnableQuantities.map((returnableQty, index) => createOrderLine(index + 1, { returnableQty }));

function mockForm(fields) {
  mockApi('get', '/returns/form', {
    order: createOrder(),
    lines: createLines(6),
    source: null,
    ...fields,
  });
}

async function renderForm({ camera, params = { orderId: 'order-1' }, ...formFields } = {}) {
  mockApi('get', '/returns/:id', createReturn());
  mockForm(formFields);
  const services = camera && { camera };
  await renderWithProviders(Route.ReturnForm, { user: createDealerUser(), params, services });
  await screen.findByLabelText('Reason');
}

const enterReason = () => fireEvent.changeText(screen.getByLabelText('Reason'), 'Arrived damaged');

it('preselects the sole returnable product', async () => {
  await renderForm({ lines: createLines(0, 6) });

  expect(await screen.findByRole('button', { name: 'Product, Drive 2' })).toBeVisible();
});

it("shows the product's returnable maximum", async () => {
  await renderForm({ lines: createLines(6) });

  expect(await screen.findByText('Up to 6 pcs')).toBeVisible();
});

it('sends the return without a photo when camera access is denied', async () => {
  const requests = mockApi('post', '/returns', createReturn());
  await renderForm({ camera: { takePhoto: async () => ({ status: 'denied' }) } });
  await enterReason();

  await pressButton('Camera');
  await screen.findByText(/You can send the return without a photo/);
  await pressButton('Request return');

  await waitFor(() => expect(requests).toHaveLength(1));
  expect(requests[0].body).toEqual({
    orderId: 'order-1',
    productId: 'product-1',
    qty: 1,
    reason: 'Arrived damaged',
    photoPath: null,
  });
});

it('keeps the chosen product when another request took the last of it', async () => {
  mockApi('post', '/returns', failField(422, 'qty', 'exceedsReturnable', { max: 0 }));
  await renderForm({ lines: createLines(6, 0) });
  await enterReason();

  mockForm({ lines: createLines(0, 3) });
  await pressButton('Request return');

  await screen.findByText('Up to 0 pcs');
  expect(screen.getByRole('button', { name: 'Product, Drive 1' })).toBeVisible();
});

it('says when nothing on the order can be returned', async () => {
  await renderForm({ lines: createLines(0) });

  expect(screen.getByText(/Nothing on this order can be returned/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Request return' })).toBeDisabled();
});

it('reopens prefilled from a rejected request', async () => {
  await renderForm({ params: { sourceProcessId: 'process-1' }, source: createReturn({ qty: 5 }) });

  expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('5');
  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Arrived damaged');
});

it('refuses a photo over 10 MB without uploading it', async () => {
  const uploads = mockApi('post', '/returns/photos');
  const photo = { file: {}, byteCount: 10 * 1024 * 1024 + 1 };
  await renderForm({ camera: { takePhoto: async () => ({ status: 'picked', photo }) } });

  await pressButton('Camera');

  expect(await screen.findByText(/This photo is over 10 MB/)).toBeVisible();
  expect(uploads).toEqual([]);
});
