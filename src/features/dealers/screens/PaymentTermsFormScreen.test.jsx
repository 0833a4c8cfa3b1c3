import { screen } from '@testing-library/react-native';
import {
  createTermChange,
  fillField,
  mockApi,
  mockDealer,
  pressButton,
  pressControl,
  renderWithProviders,
} from '../../../../dev/testing';
import { Route } from '../../../routes';

async function renderForm({ dealer, params } = {}) {
  mockDealer(dealer);
  mockApi('get', '/payment-terms/preview', ({ query }) =>
    query.creditLimit === '150000.00'
      ? { availableAfter: '-50000.00', excess: '50000.00' }
      : { availableAfter: '300000.00', excess: '0.00' },
  );
  await renderWithProviders(Route.PaymentTermsForm, {
    params: { dealerId: 'dealer-1', ...params },
  });
}

it('sends the new terms for review', async () => {
  const requests = mockApi('post', '/payment-terms', createTermChange());
  await renderForm();

  await pressControl('radio', '60 days');
  await fillField('Reason', 'Pays on time');
  await pressButton('Submit for review');
  await screen.findByText('Sent to Zhang Min for review');

  expect(requests[0].body).toEqual({
    dealerId: 'dealer-1',
    creditLimit: '500000.00',
    termDays: 60,
    reason: 'Pays on time',
  });
});

it('warns when the typed limit is below what is outstanding', async () => {
  await renderForm();

  await fillField('Credit limit', '150,000');

  expect(await screen.findByText('¥50,000.00 below what is outstanding')).toBeVisible();
});

it('refuses more than 180 days', async () => {
  await renderForm();

  await fillField('Days to pay', '181');
  await pressButton('Submit for review');

  expect(await screen.findByText('Enter 180 or less.')).toBeVisible();
});

it('disables sending while another change is in review', async () => {
  await renderForm({ dealer: { hasTermsInReview: true } });

  expect(await screen.findByRole('button', { name: 'Submit for review' })).toBeDisabled();
});

it('reopens a rejected request with its values', async () => {
  mockApi('get', '/processes/process-1', { record: createTermChange({ state: 'rejected' }) });
  await renderForm({ params: { sourceProcessId: 'process-1' } });

  expect(await screen.findByLabelText('Credit limit')).toHaveDisplayValue('150,000.00');
  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Pays late');
});
