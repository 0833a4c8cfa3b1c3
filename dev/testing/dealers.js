import { mockApi } from './api';
import { createPage } from './factories';

export const createCredit = (fields) => ({
  creditLimit: '500000.00',
  termDays: 45,
  outstanding: '200000.00',
  available: '300000.00',
  overdue: '0.00',
  overdueDays: 0,
  notYetDue: '150000.00',
  notInvoiced: '50000.00',
  prepaid: '0.00',
  isSuspended: false,
  ...fields,
});

/** A dealer that needs no attention. It serves as a list row and as a detail. */
export const createDealer = (fields) => ({
  id: 'dealer-1',
  name: 'Huadong Electric Trading',
  taxId: '91310115MA1K4270X0',
  region: 'Shanghai',
  contactName: 'Liu Fang',
  contactPhone: '13800138006',
  addresses: ['88 Shenbin Road'],
  ownerId: 'user-1',
  ownerName: 'Chen Wei',
  ownerMobile: '13800138000',
  creditLimit: '500000.00',
  termDays: 45,
  outstanding: '200000.00',
  overdue: '0.00',
  usedPercent: 40,
  isNearLimit: false,
  isOverLimit: false,
  isSuspended: false,
  isInactive: false,
  suspensionReason: null,
  lastOrderAt: null,
  expiryDates: [],
  hasTermsInReview: false,
  hasAuthorisation: true,
  createdAt: '2023-04-03T02:00:00Z',
  credit: createCredit(),
  allowedActions: ['edit', 'addNote', 'suspend', 'transfer', 'requestTerms'],
  ...fields,
});

const createOverview = (fields) => ({
  ageing: [],
  users: { total: 1, items: [{ id: 'user-2', name: 'Wu Jing', mobile: '', status: 'active' }] },
  sales: null,
  customers: null,
  ...fields,
});

/** Answers what a dealer's detail asks first. `overview` overrides the Overview tab's fields. */
export function mockDealer(fields, overview) {
  mockApi('get', '/dealers/dealer-1', createDealer(fields));
  mockApi('get', '/dealers/dealer-1/overview', createOverview(overview));
  mockApi(
    'get',
    '/dealers/owners',
    createPage([{ id: 'user-3', name: 'Lin Yue', dealerCount: 2 }]),
  );
}

export const createTermChange = (fields) => ({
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
