import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Route } from '../../src/routes';
import { pressButton } from './actions';
import { mockApi } from './api';
import { createOrderLine } from './orders';
import { renderWithProviders } from './renderWithProviders';

const TIME = '2027-01-11T01:00:00Z';

export const createLogisticsEvent = (fields) => ({
  kind: 'update',
  time: TIME,
  place: '',
  text: '',
  userName: 'Ma Qiang',
  ...fields,
});

export const createShipment = (fields) => ({
  id: 'shipment-1',
  no: 'SH-202701-0001',
  orderId: 'order-1',
  orderNo: 'SO-202701-0001',
  dealerId: 'dealer-1',
  dealerName: 'Huadong Electric Trading',
  carrier: 'SF Express',
  trackingNo: 'SF1400000001',
  status: 'inTransit',
  amount: '1000.00',
  lineCount: 1,
  firstProductName: 'Drive 1',
  createdAt: TIME,
  deliveryAddress: '88 Shenbin Road',
  requestedDate: '2027-01-20',
  invoiceId: null,
  lines: [createOrderLine()],
  events: [createLogisticsEvent({ kind: 'shipped' })],
  allowedActions: [],
  ...fields,
});

/** Opens the form of an order with `fields`, and fills in its tracking number. */
export async function renderShipmentForm(fields) {
  mockApi('get', '/shipments/:id', createShipment());
  mockApi('get', '/shipments/form', {
    orderId: 'order-1',
    orderNo: 'SO-202701-0001',
    status: 'shipped',
    dealerName: 'Huadong Electric Trading',
    deliveryAddress: '88 Shenbin Road',
    requestedDate: '2027-01-20',
    lines: [createOrderLine(1, { remainingQty: 4 }), createOrderLine(2, { remainingQty: 10 })],
    recentCarriers: ['Deppon'],
    ...fields,
  });
  await renderWithProviders(Route.ShipmentForm, { params: { orderId: 'order-1' } });
  await fireEvent.changeText(await screen.findByLabelText('Tracking number'), 'DPK300');
}

/** Submits the open shipment form, and resolves to the body of its request. */
export async function submitShipmentForm() {
  const requests = mockApi('post', '/shipments', createShipment());
  await pressButton('Record shipment');
  await waitFor(() => expect(requests).toHaveLength(1));
  return requests[0].body;
}

export const createTrack = (...steps) =>
  steps.map((step) => ({ step, time: TIME, userName: 'Liu Fang', text: '' }));

export const createReturn = (fields) => ({
  ...createOrderLine(),
  id: 'return-1',
  no: 'RT-202701-0001',
  orderId: 'order-1',
  orderNo: 'SO-202701-0001',
  dealerId: 'dealer-1',
  dealerName: 'Huadong Electric Trading',
  qty: 6,
  receivedQty: null,
  shippedQty: 10,
  amount: '600.00',
  state: 'pending',
  reason: 'Arrived damaged',
  photoPath: null,
  processId: 'process-1',
  reviewerName: 'Chen Wei',
  createdAt: TIME,
  track: createTrack('submitted'),
  allowedActions: [],
  ...fields,
});
