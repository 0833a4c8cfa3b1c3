import { http } from '../../api';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Page_ProductOutput_']>} */
export const listProducts = (params) => http.get('/products', params);

/** @returns {Promise<Schemas['ProductOutput']>} */
export const getProduct = (id) => http.get(`/products/${id}`);

/** @returns {Promise<Schemas['Page_ProductLineOutput_']>} */
export const listProductLines = (params) => http.get('/product-lines', params);

/** Creates a product, or with `id` changes the fields sent. */
export const saveProduct = ({ id, ...body }, options) =>
  id ? http.patch(`/products/${id}`, body) : http.post('/products', body, options);

/** Creates a product line, or with `id` changes the fields sent. */
export const saveProductLine = ({ id, ...body }, options) =>
  id ? http.patch(`/product-lines/${id}`, body) : http.post('/product-lines', body, options);
