import { screen } from '@testing-library/react-native';
import {
  createReceipt,
  failWith,
  fillField,
  mockApi,
  pressButton,
  renderWithProviders,
} from '../../../../dev/testing';
import { Route } from '../../../routes';

function renderReceipt(answer) {
  mockApi('get', '/receipts/:id', answer);
  return renderWithProviders(Route.ReceiptDetail, { params: { id: 'receipt-1' } });
}

it('voids the receipt with a reason', async () => {
  const requests = mockApi('post', '/receipts/receipt-1/void', createReceipt());
  await renderReceipt(createReceipt({ allowedActions: ['void'] }));

  await pressButton('Void receipt');
  await fillField('Reason', 'Bounced');
  await pressButton('Void');

  await screen.findByText('Receipt voided');
  expect(requests[0].body).toEqual({ reason: 'Bounced' });
});

it('says why the receipt was voided', async () => {
  await renderReceipt(
    createReceipt({
      voidedAt: '2026-12-05T02:00:00Z',
      voidedByName: 'Xu Lan',
      voidReason: 'Bounced',
    }),
  );

  expect(await screen.findByText('Bounced')).toBeVisible();
});

it("shows Not found outside the user's scope", async () => {
  await renderReceipt(failWith(404, 'notFound'));

  expect(await screen.findByText('Not found')).toBeVisible();
});
