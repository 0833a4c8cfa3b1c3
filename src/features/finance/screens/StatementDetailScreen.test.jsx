import { screen } from '@testing-library/react-native';
import {
  createAccountant,
  createDealerUser,
  createInvoice,
  createLedgerEntry,
  createPage,
  createStatement,
  fillField,
  mockApi,
  pressButton,
  renderWithProviders,
  setConnected,
} from '../../../../dev/testing';
import { Route } from '../../../routes';

function renderStatement({ statement, lines = createPage([createLedgerEntry()]), user } = {}) {
  mockApi('get', '/statements/:id', createStatement(statement));
  mockApi('get', '/statements/:id/lines', lines);
  return renderWithProviders(Route.StatementDetail, {
    user: user ?? createDealerUser(),
    params: { id: 'statement-1' },
  });
}

it('opens the invoice behind a line', async () => {
  mockApi('get', '/invoices/invoice-1', createInvoice());
  await renderStatement();

  await pressButton(/Invoice 26310041/);

  expect(await screen.findByText('VAT at 13%')).toBeVisible();
});

it('describes a reversal after the record that it voids', async () => {
  const reversal = createLedgerEntry({ kind: 'reversal', reversedKind: 'invoice' });
  await renderStatement({ lines: createPage([reversal]) });

  expect(await screen.findByText('Invoice 26310041 voided')).toBeVisible();
});

it('loads further lines on request', async () => {
  const firstPage = createPage([createLedgerEntry()], { nextCursor: 'next' });
  const lastPage = createPage([createLedgerEntry({ id: 'entry-2', kind: 'adjustment' })]);
  await renderStatement({ lines: ({ query }) => (query.cursor ? lastPage : firstPage) });

  await pressButton('Show more');

  expect(await screen.findByText('Adjustment')).toBeVisible();
});

it('explains a month without lines', async () => {
  await renderStatement({ statement: { lineCount: 0 }, lines: createPage([]) });

  expect(await screen.findByText(/the balance carries over/)).toBeVisible();
});

it('warns the dealer that confirming is final', async () => {
  await renderStatement();

  expect(await screen.findByText(/accepts the closing balance, and is final/)).toBeVisible();
});

it('needs a reason for a dispute', async () => {
  await renderStatement();

  await pressButton('Dispute');
  await pressButton('Send dispute');

  expect(await screen.findByText('This is required.')).toBeVisible();
});

it('disables Confirm when offline', async () => {
  await renderStatement();
  await screen.findByText('Invoice 26310041');

  await setConnected(false);

  expect(screen.getByRole('button', { name: 'Confirm' })).toBeDisabled();
});

it('sends the reply of finance to a dispute', async () => {
  const requests = mockApi('post', '/statements/:id/reply', createStatement());
  const statement = { state: 'disputed', allowedActions: ['reply'] };
  await renderStatement({ statement, user: createAccountant() });

  await pressButton('Reply');
  await fillField('Your reply', 'It arrived in January');
  await pressButton('Send reply');

  await screen.findByText('Reply sent');
  expect(requests[0].body).toEqual({ comment: 'It arrived in January' });
});
