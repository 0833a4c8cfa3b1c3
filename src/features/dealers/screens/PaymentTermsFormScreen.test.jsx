import { screen, userEvent } from '@testing-library/react-native';
import { createPage, mockApi, pressButton, renderWithProviders } from '../../../../dev/testing';
import { createCredit, mockDealer } from '../../../../dev/testing/dealers';
import { Route } from '../../../routes';
import { TermChangeRecordView } from '../components/TermChangeRecordView';

const createChange = (fields) => ({
  id: 'change-1',
  processId: 'process-1',
  state: 'pending',
  oldTermDays: 45,
  oldCreditLimit: '500000.00',
  termDays: 60,
  creditLimit: '150000.00',
  reason: 'Pays late',
  initiatorName: 'Chen Wei',
  currentReviewerName: 'Zhang Min',
  createdAt: '2027-01-04T01:30:00Z',
  ...fields,
});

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
  const requests = mockApi('post', '/payment-terms', createChange());
  await renderForm();

  await userEvent.press(await screen.findByRole('radio', { name: '60 days' }));
  await userEvent.paste(screen.getByLabelText('Reason'), 'Pays on time');
  await pressButton('Send for review');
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

  await userEvent.paste(await screen.findByLabelText('Credit limit'), '150,000');

  expect(await screen.findByText('¥50,000.00 below what is outstanding')).toBeVisible();
});

it('refuses more than 180 days', async () => {
  await renderForm();

  await userEvent.paste(await screen.findByLabelText('Days to pay'), '181');
  await pressButton('Send for review');

  expect(await screen.findByText('Enter 180 or less.')).toBeVisible();
});

it('disables sending while another change is in review', async () => {
  await renderForm({ dealer: { hasTermsInReview: true } });

  expect(await screen.findByRole('button', { name: 'Send for review' })).toBeDisabled();
});

it('reopens a rejected request with its values', async () => {
  mockApi('get', '/processes/process-1', { record: createChange({ state: 'rejected' }) });
  await renderForm({ params: { sourceProcessId: 'process-1' } });

  expect(await screen.findByLabelText('Credit limit')).toHaveDisplayValue('150,000.00');
  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Pays late');
});

it('lists a pending change with its reviewer and both values', async () => {
  mockDealer({ hasTermsInReview: true, allowedActions: [] });
  mockApi('get', '/payment-terms', createPage([createChange()]));
  await renderWithProviders(Route.DealerDetail, { params: { id: 'dealer-1', tab: 'terms' } });

  expect(await screen.findByText('Waiting for Zhang Min')).toBeVisible();
  expect(screen.getByLabelText('Payment period: from 45 days to 60 days')).toBeVisible();
});

it('shows the reviewer that the limit is below what is outstanding', async () => {
  const process = { state: 'pending', dealerId: 'dealer-1', dealerName: 'Huadong' };
  const record = createChange({
    credit: createCredit(),
    availableAfter: '-50000.00',
    excess: '50000.00',
  });
  await renderWithProviders(<TermChangeRecordView process={process} record={record} />);

  expect(await screen.findByText('¥50,000.00 below what is outstanding')).toBeVisible();
});
