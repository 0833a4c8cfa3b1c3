import { screen, waitFor } from '@testing-library/react-native';
import {
  createAccountant,
  createDealerUser,
  createInvoice,
  createPage,
  createReceipt,
  failWith,
  mockAccount,
  mockApi,
  mockTotals,
  pressButton,
  pressControl,
  renderWithProviders,
} from '../../../../dev/testing';
import { Route } from '../../../routes';
import { formatMonth, getCurrentMonth, shiftMonth } from '../../../utils';

const dealerUser = createDealerUser({ permissions: ['dealer.read', 'finance.read'] });
const lastMonth = shiftMonth(getCurrentMonth(), -1);

const renderFinance = (user, params) => renderWithProviders(Route.Finance, { user, params });

it('shows the total of the month above the invoices', async () => {
  mockTotals();
  mockApi('get', '/invoices', createPage([createInvoice()]));
  await renderFinance(dealerUser);

  expect(await screen.findByText('¥240,220.00')).toBeVisible();
});

it('says how long an invoice is overdue', async () => {
  mockTotals();
  mockApi(
    'get',
    '/invoices',
    createPage([createInvoice({ paymentState: 'overdue', overdueDays: 9 })]),
  );
  await renderFinance(dealerUser);

  expect(await screen.findByText('9 days overdue')).toBeVisible();
});

it('still lists the invoices when the totals fail', async () => {
  mockApi('get', '/finance/totals', failWith(403, 'noPermission'));
  mockApi('get', '/invoices', createPage([createInvoice()]));
  await renderFinance(dealerUser);

  expect(await screen.findByText('26310041')).toBeVisible();
});

it('opens the segment that the route names', async () => {
  mockTotals();
  mockApi('get', '/receipts', createPage([createReceipt()]));
  await renderFinance(dealerUser, { segment: 'receipts' });

  expect(await screen.findByText('RC-1207')).toBeVisible();
});

it('keeps the chosen month in the next segment', async () => {
  mockTotals();
  mockApi('get', '/invoices', createPage([]));
  const requests = mockApi('get', '/receipts', createPage([]));
  await renderFinance(dealerUser);

  await pressButton('All months');
  await pressControl('radio', formatMonth(lastMonth));
  await pressControl('tab', 'Receipts');

  await waitFor(() => expect(requests[0].query.month).toBe(lastMonth));
});

it('filters by the dealer that the route names', async () => {
  mockTotals();
  mockAccount();
  const requests = mockApi('get', '/invoices', createPage([]));
  await renderFinance(createAccountant(), { dealerId: 'dealer-1' });

  expect(await screen.findByText('Huadong Electric Trading')).toBeVisible();
  expect(requests[0].query.dealerId).toBe('dealer-1');
});

it('offers a dealer neither the dealer filter nor recording', async () => {
  mockTotals();
  mockApi('get', '/invoices', createPage([]));
  await renderFinance(dealerUser);

  await screen.findByText('No records yet');

  expect(screen.queryByRole('button', { name: /Dealer|Record invoice/ })).toBeNull();
});

it('does not show a closing balance for a month without statements', async () => {
  mockTotals();
  mockApi('get', '/statements', createPage([]));
  await renderFinance(dealerUser, { segment: 'statements' });

  expect(await screen.findByText('Not issued')).toBeVisible();
});

it('issues the last finished month after saying how many dealers it reaches', async () => {
  const result = { month: lastMonth, newCount: 9, existingCount: 0 };
  mockTotals();
  mockApi('get', '/statements', createPage([]));
  mockApi('get', '/statements/issue', result);
  const requests = mockApi('post', '/statements/issue', result);
  await renderFinance(createAccountant(), { segment: 'statements' });
  await screen.findByText('No records yet');

  await pressButton('Issue statements');
  await screen.findByText('9 dealers will get a statement');
  await pressButton('Issue');

  expect(await screen.findByText('9 statements issued')).toBeOnTheScreen();
  expect(requests[0].body).toEqual({ month: lastMonth });
});
