import { screen } from '@testing-library/react-native';
import { Route } from '../../src/routes';
import { mockApi } from './api';
import { createDealerUser } from './factories';
import { renderWithProviders } from './renderWithProviders';

export const createOrderLine = (index = 1, fields = {}) => ({
  productId: `product-${index}`,
  productName: `Drive ${index}`,
  productCode: `D-${index}`,
  unit: 'pcs',
  qty: 10,
  unitPrice: '100.00',
  priceSource: 'list',
  amount: '1000.00',
  shippedQty: 0,
  closedQty: 0,
  ...fields,
});

export const createCreditProjection = (fields) => ({
  creditLimit: '10000.00',
  outstanding: '8000.00',
  available: '2000.00',
  overdue: '0.00',
  overdueDays: 0,
  isSuspended: false,
  increase: '1000.00',
  outstandingAfter: '9000.00',
  excess: '0.00',
  ...fields,
});

export const createOrder = (fields) => ({
  id: 'order-1',
  no: 'SO-202701-0001',
  dealerId: 'dealer-1',
  dealerName: 'Huadong Electric Trading',
  status: 'confirmed',
  total: '1000.00',
  deliveryAddress: '88 Shenbin Road',
  requestedDate: '2027-01-20',
  createdAt: '2027-01-11T01:00:00Z',
  lines: [createOrderLine()],
  timeline: [],
  allowedActions: [],
  ...fields,
});

export const createOrderQuote = (fields) => ({
  lines: [createOrderLine()],
  total: '1000.00',
  credit: createCreditProjection(),
  isOverLimit: false,
  reviewer: null,
  ...fields,
});

/** Answers the order form's first request, by default as for a reorder of `createOrder()`. */
export function mockOrderForm(fields) {
  mockApi('get', '/orders/form', {
    credit: createCreditProjection(),
    addresses: [],
    hasCustomers: false,
    source: createOrder(),
    lines: [createOrderLine()],
    unavailableProductNames: [],
    ...fields,
  });
}

export async function renderReorderForm({ quote = createOrderQuote(), ...formFields } = {}) {
  const quoteRequests = mockApi('post', '/orders/quote', quote);
  mockOrderForm(formFields);
  const params = { reorderId: 'order-1' };
  await renderWithProviders(Route.OrderForm, { user: createDealerUser(), params });
  await screen.findByLabelText('Drive 1 quantity');
  return quoteRequests;
}
