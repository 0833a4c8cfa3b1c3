import { http } from '../../api';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

const getProductPath = ({ dealerId, productId }) => `/dealers/${dealerId}/products/${productId}`;

/** @returns {Promise<Schemas['Page_CatalogRowOutput_']>} */
export const listCatalog = (dealerId, params) => http.get(`/dealers/${dealerId}/catalog`, params);

/** @returns {Promise<Schemas['DealerProductDetailOutput']>} */
export const getDealerProduct = (ids) => http.get(getProductPath(ids));

/** @returns {Promise<Schemas['Page_PurchaseOutput_']>} */
export const listPurchases = (ids, params) => http.get(`${getProductPath(ids)}/purchases`, params);

/** @returns {Promise<Schemas['Page_AuthorisationOutput_']>} */
export const listAuthorisations = (params) => http.get('/authorisations', params);

/** @returns {Promise<Schemas['ExpiryPage']>} */
export const listExpiries = (params) => http.get('/expiries', params);

/**
 * @param {Schemas['AuthorisationBatchInput']} body
 * @returns {Promise<Schemas['AuthorisationOutput'][]>}
 */
export const authoriseLines = (body, options) => http.post('/authorisations/batch', body, options);

/**
 * @param {Schemas['RenewalInput']} body
 * @returns {Promise<Schemas['AuthorisationOutput'][]>}
 */
export const renewLines = (body, options) => http.post('/authorisations/renew', body, options);

/** @param {{id: string} & Schemas['AuthorisationRevocationInput']} variables */
export const revokeLine = ({ id, reason }, options) =>
  http.post(`/authorisations/${id}/revoke`, { reason }, options);

/** @param {{dealerId: string, productId: string} & Schemas['ExclusionInput']} variables */
export const excludeProduct = ({ reason, ...ids }, options) =>
  http.post(`${getProductPath(ids)}/exclude`, { reason }, options);

export const restoreProduct = (ids, options) =>
  http.post(`${getProductPath(ids)}/restore`, {}, options);
