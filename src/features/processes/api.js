import { http } from '../../api';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['ProcessPage']>} */
export const listProcesses = (params) => http.get('/processes', params);

/** @returns {Promise<Schemas['Page_NamedReference_']>} */
export const listTransferTargets = (id, params) => http.get(`/processes/${id}/reviewers`, params);

/**
 * @param {{id: string, action: 'approve' | 'reject' | 'withdraw' | 'transfer'}} variables with the body
 * @returns {Promise<Schemas['ProcessOutput']>}
 */
export const sendProcessAction = ({ id, action, ...body }, options) =>
  http.post(`/processes/${id}/${action}`, body, options);
