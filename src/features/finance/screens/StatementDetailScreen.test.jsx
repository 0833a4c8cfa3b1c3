import { screen, userEvent } from '@testing-library/react-native';
import {
  createDealerUser,
  createPage,
  failWith,
  mockApi,
  renderWithProviders,
  setConnected,
} from '../../../../dev/testing';
import {
  createAccountant,
  createInvoice,
  createLedgerEntry,
  createReceipt,
  createStatement,
} from '../../../../dev/testing/finance';
import { Route } from '../../../routes';

const pressButton = async (name) => userEvent.press(await screen.findByRole('button', { name }));

describe('a statement', () => {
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

  it('words a reversal after the record that it voids', async () => {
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

  it('cannot be confirmed offline', async () => {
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
    await userEvent.paste(screen.getByLabelText('Your reply'), 'It arrived in January');
    await pressButton('Send reply');

    await screen.findByText('Reply sent');
    expect(requests[0].body).toEqual({ comment: 'It arrived in January' });
  });
});

describe('a receipt', () => {
  function renderReceipt(answer) {
    mockApi('get', '/receipts/:id', answer);
    return renderWithProviders(Route.ReceiptDetail, { params: { id: 'receipt-1' } });
  }

  it('is voided with a reason', async () => {
    const requests = mockApi('post', '/receipts/receipt-1/void', createReceipt());
    await renderReceipt(createReceipt({ allowedActions: ['void'] }));

    await pressButton('Void receipt');
    await userEvent.paste(screen.getByLabelText('Reason'), 'Bounced');
    await pressButton('Void');

    await screen.findByText('Receipt voided');
    expect(requests[0].body).toEqual({ reason: 'Bounced' });
  });

  it('says why it was voided', async () => {
    await renderReceipt(
      createReceipt({
        voidedAt: '2026-12-05T02:00:00Z',
        voidedByName: 'Xu Lan',
        voidReason: 'Bounced',
      }),
    );

    expect(await screen.findByText('Bounced')).toBeVisible();
  });

  it('is not found outside the scope of the user', async () => {
    await renderReceipt(failWith(404, 'notFound'));

    expect(await screen.findByText('Not found')).toBeVisible();
  });
});
