import { http } from '../../api';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

/**
 * Safe to repeat: a mobile has one pending application at most.
 * @param {Schemas['ApplicationInput']} body
 * @returns {Promise<Schemas['ApplicationReceiptOutput']>}
 */
export const submitApplication = (body) => http.postWithoutKey('/applications', body);

/** @returns {Promise<Schemas['Page_ApplicationRowOutput_']>} */
export const listApplications = (params) => http.get('/applications', params);

/** @returns {Promise<Schemas['ApplicationOutput']>} */
export const getApplication = (id) => http.get(`/applications/${id}`);

/**
 * @param {{id: string} & Schemas['ApplicationPatch']} variables
 * @returns {Promise<Schemas['ApplicationOutput']>}
 */
export const updateApplication = ({ id, ...patch }) => http.patch(`/applications/${id}`, patch);

/**
 * @param {{id: string} & Schemas['ApplicationApprovalInput']} variables
 * @returns {Promise<Schemas['UserWithPasswordOutput']>}
 */
export const approveApplication = ({ id, ...body }, options) =>
  http.post(`/applications/${id}/approve`, body, options);

/**
 * @param {{id: string} & Schemas['ApplicationRejectionInput']} variables
 * @returns {Promise<Schemas['ApplicationOutput']>}
 */
export const rejectApplication = ({ id, ...body }, options) =>
  http.post(`/applications/${id}/reject`, body, options);

/** @returns {Promise<Schemas['UserWithPasswordOutput']>} */
export const reissuePassword = (id, options) =>
  http.post(`/applications/${id}/reset-password`, undefined, options);
