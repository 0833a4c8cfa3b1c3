import { getToday, shiftDate } from '../../src/utils';

const DEALER = { dealerId: 'dealer-1', dealerName: 'Huadong Electric Trading' };

const createValidity = (daysLeft) => ({ daysLeft, validTo: shiftDate(getToday(), daysLeft) });

/** A dealer price of 80.00 that is in force, against a list price of 100.00. */
export const createPrice = ({ daysLeft = 90, ...fields } = {}) => ({
  id: 'price-1',
  kind: 'price',
  status: 'inForce',
  ...DEALER,
  productId: 'product-1',
  productName: 'Servo drive',
  productCode: 'SD-750',
  unit: 'pcs',
  price: '80.00',
  listPrice: '100.00',
  discountPercent: '20.00',
  qty: 1,
  remainingQty: null,
  validFrom: shiftDate(getToday(), -30),
  ...createValidity(daysLeft),
  processId: 'process-1',
  reason: 'Annual agreement',
  initiatorName: 'Liu Fang',
  reviewerName: 'Chen Wei',
  isDealerInScope: true,
  allowedActions: [],
  ...fields,
});

export const createComparison = (fields) => ({
  listPrice: '100.00',
  currentPrice: '100.00',
  currentPriceSource: 'list',
  replacedPrice: null,
  discountPercent: null,
  difference: null,
  quotaSaving: null,
  prevailingPrice: null,
  isAboveList: false,
  ...fields,
});

export const createPurchases = (fields) => ({
  qty: 240,
  amount: '21600.00',
  orderCount: 6,
  averagePrice: '90.00',
  months: [{ month: '2027-01', qty: 240 }],
  ...fields,
});

export const createAuthorisation = ({ daysLeft = 200, ...fields } = {}) => ({
  id: 'authorisation-1',
  ...DEALER,
  productLineId: 'line-1',
  productLineName: 'Servo systems',
  region: 'Shanghai',
  status: 'valid',
  ...createValidity(daysLeft),
  ...fields,
});

/** A product at its list price of 100.00. */
export const createDealerProduct = (fields) => ({
  id: 'product-1',
  code: 'SD-750',
  name: 'Servo drive',
  unit: 'pcs',
  isExcluded: false,
  listPrice: '100.00',
  unitPrice: '100.00',
  priceSource: 'list',
  discountPercent: '0.00',
  quota: null,
  volumePrices: [],
  pendingPrice: null,
  purchasedQty: 0,
  ...fields,
});
