import { getBusinessDate } from './factories';

/** Requests a dealer price of 80.00 for the company's product, as `initiator`. */
export function createPriceRequest({ dealer, product }, initiator, fields) {
  return initiator.api.post('/price-requests', {
    kind: 'price',
    dealerId: dealer.id,
    productId: product.id,
    price: '80.00',
    qty: 1,
    validFrom: getBusinessDate(),
    validTo: getBusinessDate(90),
    reason: 'Annual agreement',
    ...fields,
  });
}

/** The dealer's user requests the price and the salesperson approves it. */
export async function createApprovedPrice(company, fields) {
  const price = await createPriceRequest(company, company.dealerUser, fields);
  await company.salesperson.api.post(`/processes/${price.processId}/approve`);
  return price;
}
