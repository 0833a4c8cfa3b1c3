import { createOrderLine } from './orders';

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
