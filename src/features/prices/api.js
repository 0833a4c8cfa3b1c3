import { http } from '../../api';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['PricePage']>} */
export const listPrices = (params) => http.get('/price-requests', params);

/** @returns {Promise<Schemas['PriceOutput']>} */
export const getPrice = (id) => http.get(`/price-requests/${id}`);

/** @returns {Promise<Schemas['Page_PurchaseOutput_']>} */
export const listPricePurchases = (id, params) =>
  http.get(`/price-requests/${id}/purchases`, params);

/** @returns {Promise<Schemas['PricePreviewOutput']>} */
export const previewPrice = (params) => http.get('/price-requests/preview', params);

/**
 * @param {Schemas['PriceRequestInput']} body
 * @returns {Promise<Schemas['PriceOutput']>}
 */
export const requestPrice = (body, options) => http.post('/price-requests', body, options);

/**
 * @param {{id: string} & Schemas['RevocationInput']} variables
 * @returns {Promise<Schemas['PriceOutput']>}
 */
export const revokePrice = ({ id, reason }, options) =>
  http.post(`/price-requests/${id}/revoke`, { reason }, options);
