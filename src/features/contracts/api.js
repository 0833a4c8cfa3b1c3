import { http } from '../../api';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Page_ContractRowOutput_']>} */
export const listContracts = (params) => http.get('/contracts', params);

/** @returns {Promise<Schemas['ContractOutput']>} */
export const getContract = (id) => http.get(`/contracts/${id}`);

/** @returns {Promise<Schemas['ContractFormOutput']>} */
export const getContractForm = (params) => http.get('/contracts/form', params);

/** @returns {Promise<Schemas['Page_ValuedOrderOutput_']>} */
export const listLinkableOrders = (params) => http.get('/contracts/linkable-orders', params);

/**
 * @param {Schemas['ContractQuoteInput']} body
 * @returns {Promise<Schemas['ContractQuoteOutput']>}
 */
export const quoteContract = (body) => http.postWithoutKey('/contracts/quote', body);

/**
 * @param {Schemas['ContractInput']} body
 * @returns {Promise<Schemas['ContractOutput']>}
 */
export const submitContract = (body, options) => http.post('/contracts', body, options);
