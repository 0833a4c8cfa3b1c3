import { screen } from '@testing-library/react-native';
import { mockApi } from './api';
import { createPage, createUser } from './factories';
import { renderWithProviders } from './renderWithProviders';

const DEALER_FIELDS = { dealerId: 'dealer-1', dealerName: 'Huadong Electric Trading' };
const DOCUMENT_FIELDS = {
  ...DEALER_FIELDS,
  date: '2026-12-04',
  createdAt: '2026-12-04T02:00:00Z',
  createdByName: 'Xu Lan',
  voidedAt: null,
  voidedByName: null,
  voidReason: '',
  allowedActions: [],
};

export const createAccountant = () =>
  createUser({
    side: 'admin',
    permissions: [
      'dealer.read',
      'finance.read',
      'finance.record',
      'finance.adjust',
      'statement.issue',
    ],
  });

export const createInvoiceShipment = (fields) => ({
  id: 'shipment-1',
  no: 'SH-202612-0001',
  orderId: 'order-1',
  orderNumber: 'SO-202612-0391',
  amount: '300.00',
  createdAt: '2026-12-02T02:00:00Z',
  ...fields,
});

export const createInvoice = (fields) => ({
  ...DOCUMENT_FIELDS,
  id: 'invoice-1',
  no: '26310041',
  amount: '300.00',
  netAmount: '265.49',
  taxAmount: '34.51',
  taxPercent: '13.00',
  dueDate: '2027-01-18',
  openAmount: '300.00',
  overdueDays: 0,
  paymentState: 'unpaid',
  shipments: [createInvoiceShipment()],
  ...fields,
});

export const createReceipt = (fields) => ({
  ...DOCUMENT_FIELDS,
  id: 'receipt-1',
  no: 'RC-1207',
  amount: '200.00',
  method: 'bankTransfer',
  ...fields,
});

export const createStatement = (fields) => ({
  ...DEALER_FIELDS,
  id: 'statement-1',
  month: '2026-12',
  opening: '1000.00',
  debits: '300.00',
  credits: '200.00',
  closing: '1100.00',
  lineCount: 1,
  state: 'issued',
  history: [{ kind: 'issued', userName: 'Xu Lan', comment: '', createdAt: '2027-01-01T02:00:00Z' }],
  allowedActions: ['confirm', 'dispute'],
  ...fields,
});

export const createLedgerEntry = (fields) => ({
  ...DEALER_FIELDS,
  id: 'entry-1',
  kind: 'invoice',
  amount: '300.00',
  date: '2026-12-04',
  dueDate: '2027-01-18',
  referenceId: 'invoice-1',
  referenceNumber: '26310041',
  note: '',
  method: null,
  reversedKind: null,
  ...fields,
});

export const mockTotals = () =>
  mockApi('get', '/finance/totals', {
    month: '2026-12',
    invoiceCount: 4,
    invoiced: '240220.00',
    taxAmount: '27635.93',
    receiptCount: 1,
    received: '200000.00',
    ledgerBalance: '338000.00',
    overdue: '0.00',
    statementMonth: '2026-11',
    statementClosing: '0.00',
    issuedCount: 0,
    disputedCount: 0,
    confirmedCount: 0,
  });

export const mockAccount = () =>
  mockApi('get', '/dealers/:id/account', {
    id: DEALER_FIELDS.dealerId,
    name: DEALER_FIELDS.dealerName,
    ledgerBalance: '338000.00',
    overdue: '0.00',
    firstOpenDate: '2026-12-01',
  });

export async function renderFinanceForm(route) {
  mockAccount();
  mockApi('get', '/dealers', createPage([]));
  mockApi('get', '/finance/uninvoiced-dealers', createPage([]));
  await renderWithProviders(route, { user: createAccountant(), params: { dealerId: 'dealer-1' } });
  await screen.findByText('Huadong Electric Trading');
}
