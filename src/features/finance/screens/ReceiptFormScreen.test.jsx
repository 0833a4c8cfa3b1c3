import { screen, waitFor } from '@testing-library/react-native';
import {
  failField,
  fillField,
  mockApi,
  pressButton,
  renderFinanceForm,
} from '../../../../dev/testing';
import { Route } from '../../../routes';

async function submitReceipt(amount) {
  await renderFinanceForm(Route.ReceiptForm);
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
  mockApi('post', '/receipts', failField(409, 'no', 'numberInUse'));

  await submitReceipt('80');

  expect(await screen.findByText('This number is already recorded.')).toBeVisible();
  expect(screen.getByLabelText('Amount received')).toHaveDisplayValue('80');
});

it('names the first open date when the month is closed', async () => {
  mockApi(
    'post',
    '/receipts',
    failField(409, 'date', 'monthClosed', { firstOpenDate: '2027-01-01' }),
  );

  await submitReceipt('80');

  expect(await screen.findByText(/Choose 1 Jan 2027 or later/)).toBeVisible();
});
