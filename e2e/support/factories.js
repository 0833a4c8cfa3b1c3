// Every record is made through the API. `admin` is the fixture of that name, and `fields`
// overrides the request's body.
import { randomInt } from 'node:crypto';

import { TZDate } from '@date-fns/tz';
import { addDays, format } from 'date-fns';

import { createSession } from './apiClient';

const BUSINESS_TIME_ZONE = 'Asia/Shanghai';
const PASSWORD = 'e2e-user-password';
const REGION = 'East China';

/** Tests share a database, so every unique field takes random digits. */
export const createDigits = (digitCount) =>
  Array.from({ length: digitCount }, () => randomInt(10)).join('');
export const createMobile = () => `13${createDigits(9)}`;
export const createTaxId = () => `91${createDigits(16)}`;

/** Returns the business date `dayOffset` days from today, as `YYYY-MM-DD`. */
export const getBusinessDate = (dayOffset = 0) =>
  format(addDays(TZDate.tz(BUSINESS_TIME_ZONE), dayOffset), 'yyyy-MM-dd');

export function createRole(admin, permissions, fields) {
  return admin.api.post('/roles', { name: `Role ${createDigits(8)}`, permissions, ...fields });
}

/**
 * Creates a user who has not yet changed their `temporaryPassword`.
 * @param {'salesperson' | 'salesManager' | 'dealer' | 'finance' | 'warehouse'} presetKey
 */
export async function createNewUser(admin, presetKey, fields) {
  const { presets } = await admin.api.get('/permissions');
  const { side, permissions } = presets.find(({ key }) => key === presetKey);
  const suffix = createDigits(8);
  return admin.api.post('/users', {
    account: `user${suffix}`,
    name: `User ${suffix}`,
    mobile: createMobile(),
    side,
    roleIds: fields?.roleIds ?? [(await createRole(admin, permissions)).id],
    ...fields,
  });
}

/** Creates a user who can sign in with `password`, and whose `api` client is signed in. */
export async function createUser(admin, presetKey, fields) {
  const { account, temporaryPassword } = await createNewUser(admin, presetKey, fields);
  const user = await createSession(admin.api.url, { account, password: temporaryPassword });
  const profile = await user.api.post('/auth/password', {
    currentPassword: temporaryPassword,
    newPassword: PASSWORD,
  });
  return { ...user, ...profile, password: PASSWORD };
}

export function createProductLine(admin, fields) {
  return admin.api.post('/product-lines', { name: `Pumps ${createDigits(8)}`, ...fields });
}

export function createProduct(admin, productLine, fields) {
  const suffix = createDigits(8);
  return admin.api.post('/products', {
    code: `P-${suffix}`,
    name: `Pump ${suffix}`,
    productLineId: productLine.id,
    listPrice: '100.00',
    unit: 'pcs',
    ...fields,
  });
}

export function createDealer(admin, owner, fields) {
  return admin.api.post('/dealers', {
    name: `Dealer ${createDigits(8)}`,
    taxId: createTaxId(),
    region: REGION,
    ownerId: owner.id,
    creditLimit: '10000.00',
    termDays: 30,
    addresses: ['18 Harbour Road, Ningbo'],
    ...fields,
  });
}

export function createAuthorisation(admin, dealer, productLine, fields) {
  return admin.api.post('/authorisations', {
    dealerId: dealer.id,
    productLineId: productLine.id,
    region: REGION,
    validTo: getBusinessDate(365),
    ...fields,
  });
}

/**
 * Creates a manager, their salesperson, and that salesperson's dealer with one user. The dealer has
 * a credit limit of 10,000.00 and may order one product, listed at 100.00.
 * @param {{dealer?: object, product?: object}} [overrides] Fields for those two records.
 */
export async function createCompany(admin, overrides = {}) {
  const manager = await createUser(admin, 'salesManager');
  const salesperson = await createUser(admin, 'salesperson', { superiorId: manager.id });
  const dealer = await createDealer(admin, salesperson, overrides.dealer);
  const dealerUser = await createUser(admin, 'dealer', { dealerId: dealer.id });
  const productLine = await createProductLine(admin);
  const product = await createProduct(admin, productLine, overrides.product);
  const authorisation = await createAuthorisation(admin, dealer, productLine);
  return { manager, salesperson, dealer, dealerUser, productLine, product, authorisation };
}

/** Submits an order for `qty` of the company's product, as its dealer user. */
export function createOrder({ dealerUser, product }, { qty = 1, ...fields } = {}) {
  return dealerUser.api.post('/orders', {
    lines: [{ productId: product.id, qty }],
    deliveryAddress: '18 Harbour Road, Ningbo',
    requestedDate: getBusinessDate(7),
    ...fields,
  });
}
