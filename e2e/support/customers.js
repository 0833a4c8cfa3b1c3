import { createDigits, createTaxId } from './factories';

/** A dealer's user gets a second-tier customer, and a salesperson a direct one. */
export function createCustomer(user, fields) {
  return user.api.post('/customers', {
    name: `Customer ${createDigits(8)}`,
    taxId: createTaxId(),
    region: 'Zhejiang',
    ...fields,
  });
}

export function submitRegistration(user, customer, product, fields) {
  return user.api.post('/product-registrations', {
    customerId: customer.id,
    productId: product.id,
    projectName: 'Carton sealer',
    qtyPerYear: 120,
    ...fields,
  });
}
