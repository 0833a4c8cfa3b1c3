import { http } from '../api';

/** @typedef {import('../api/schema').components['schemas']} Schemas */

/** The catalogue's products, as usePagedQuery's `{queryKey, fetchPage}`. */
export const PRODUCT_SOURCE = {
  queryKey: ['products'],
  /** @returns {Promise<Schemas['Page_ProductOutput_']>} */
  fetchPage: (params) => http.get('/products', params),
};

export const PRODUCT_LINE_SOURCE = {
  queryKey: ['productLines'],
  /** @returns {Promise<Schemas['Page_ProductLineOutput_']>} */
  fetchPage: (params) => http.get('/product-lines', params),
};
