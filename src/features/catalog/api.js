import { createSaveRequest, http } from '../../api';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['ProductOutput']>} */
export const getProduct = (id) => http.get(`/products/${id}`);

/** @type {(variables: Schemas['ProductInput'] | Schemas['ProductPatch'], options: object) => Promise<Schemas['ProductOutput']>} */
export const saveProduct = createSaveRequest('/products');

/** @type {(variables: Schemas['ProductLinePatch'], options: object) => Promise<Schemas['ProductLineOutput']>} */
export const saveProductLine = createSaveRequest('/product-lines');
