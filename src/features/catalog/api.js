import { createSaveRequest, http } from '../../api';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['ProductOutput']>} */
export const getProduct = (id) => http.get(`/products/${id}`);

/**
 * @param {Schemas['ProductInput'] | ({id: string} & Schemas['ProductPatch'])} variables
 * @returns {Promise<Schemas['ProductOutput']>}
 */
export const saveProduct = createSaveRequest('/products');

/**
 * @param {Schemas['ProductLineInput'] | ({id: string} & Schemas['ProductLinePatch'])} variables
 * @returns {Promise<Schemas['ProductLineOutput']>}
 */
export const saveProductLine = createSaveRequest('/product-lines');
