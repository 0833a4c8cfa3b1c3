import { http } from '../../api';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Page_OrderRowOutput_']>} */
export const listOrders = (params) => http.get('/orders', params);

/** @returns {Promise<Schemas['OrderOutput']>} */
export const getOrder = (id) => http.get(`/orders/${id}`);

/** @returns {Promise<Schemas['OrderFormOutput']>} */
export const getOrderForm = (sourceOrderId) => http.get('/orders/form', { sourceOrderId });

/** @returns {Promise<Schemas['QuoteOutput']>} */
export const quoteOrder = (lines) => http.postWithoutKey('/orders/quote', { lines });

/** @returns {Promise<Schemas['QuoteOutput']>} */
export const quoteChange = (orderId, newLines) =>
  http.postWithoutKey('/order-changes/quote', { orderId, newLines });

/**
 * Submits a new order, or with `id` an existing draft.
 * @param {Schemas['OrderInput'] | ({id: string} & Schemas['SubmitInput'])} variables
 * @returns {Promise<Schemas['OrderOutput']>}
 */
export const submitOrder = ({ id, ...body }, options) =>
  http.post(id ? `/orders/${id}/submit` : '/orders', body, options);

/**
 * @param {Schemas['OrderInput'] | ({id: string} & Schemas['DraftPatch'])} variables
 * @returns {Promise<Schemas['OrderOutput']>}
 */
export const saveDraft = ({ id, ...body }, options) =>
  id
    ? http.patch(`/orders/${id}`, body)
    : http.post('/orders', { ...body, isDraft: true }, options);

/**
 * @param {{id: string} & Schemas['CancelInput']} variables
 * @returns {Promise<Schemas['OrderOutput']>}
 */
export const cancelOrder = ({ id, ...body }, options) =>
  http.post(`/orders/${id}/cancel`, body, options);

/**
 * @param {{id: string} & Schemas['ReasonInput']} variables
 * @returns {Promise<Schemas['OrderOutput']>}
 */
export const closeOrder = ({ id, ...body }, options) =>
  http.post(`/orders/${id}/close`, body, options);

/**
 * @param {Schemas['ChangeInput']} body
 * @returns {Promise<Schemas['RevisionOutput']>}
 */
export const requestChange = (body, options) => http.post('/order-changes', body, options);
