import { http } from '../../api';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

const REVIEW_PATHS = { customerApp: 'apply', customerReg: 'register' };

/** @returns {Promise<Schemas['CustomerOutput']>} */
export const getCustomer = (id) => http.get(`/customers/${id}`);

/**
 * Creates a customer, or edits the one with `id`. With `processType` it also starts that review.
 * @param {Partial<Schemas['CustomerInput']> & {id?: string}} customer
 * @returns {Promise<Schemas['CustomerOutput']>}
 */
export function saveCustomer({ id, processType, comment, ...fields }, options) {
  if (!id) {
    return http.post('/customers', { ...fields, processType, comment }, options);
  }
  return processType
    ? http.post(`/customers/${id}/${REVIEW_PATHS[processType]}`, { ...fields, comment }, options)
    : http.patch(`/customers/${id}`, fields);
}

export const deleteCustomer = (id) => http.delete(`/customers/${id}`);

/**
 * @param {{id: string} & Schemas['CustomerReassignInput']} variables
 * @returns {Promise<Schemas['CustomerOutput']>}
 */
export const reassignCustomer = ({ id, ...body }, options) =>
  http.post(`/customers/${id}/reassign`, body, options);

/** @returns {Promise<Schemas['Page_RegistrationOutput_']>} */
export const listRegistrations = (params) => http.get('/product-registrations', params);

/** @returns {Promise<Schemas['RegistrationOutput']>} */
export const getRegistration = (id) => http.get(`/product-registrations/${id}`);

/**
 * Creates a registration, or edits the one with `id`. It is submitted unless `isDraft` is set.
 * @param {Schemas['RegistrationInput'] & {id?: string}} registration
 * @returns {Promise<Schemas['RegistrationOutput']>}
 */
export function saveRegistration({ id, ...body }, options) {
  if (!id) {
    return http.post('/product-registrations', body, options);
  }
  const { productId, projectName, qtyPerYear, comment, isDraft } = body;
  const fields = { productId, projectName, qtyPerYear };
  return isDraft
    ? http.patch(`/product-registrations/${id}`, fields)
    : http.post(`/product-registrations/${id}/submit`, { ...fields, comment }, options);
}

export const deleteRegistration = (id) => http.delete(`/product-registrations/${id}`);
