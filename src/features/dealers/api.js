import { http } from '../../api';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['DealerCountsOutput']>} */
export const countDealers = (params) => http.get('/dealers/counts', params);

/** @returns {Promise<Schemas['DealerOverviewOutput']>} */
export const getOverview = (id) => http.get(`/dealers/${id}/overview`);

/** @returns {Promise<Schemas['Page_ActivityOutput_']>} */
export const listActivity = (id, params) => http.get(`/dealers/${id}/activity`, params);

/** @returns {Promise<Schemas['Page_TermChangeOutput_']>} */
export const listTermChanges = (params) => http.get('/payment-terms', params);

/** @returns {Promise<Schemas['LimitPreviewOutput']>} */
export const previewLimit = (params) => http.get('/payment-terms/preview', params);

/**
 * @param {Schemas['TermChangeInput']} body
 * @returns {Promise<Schemas['TermChangeOutput']>}
 */
export const requestTermChange = (body, options) => http.post('/payment-terms', body, options);

/**
 * @param {Schemas['DealerInput']} body
 * @returns {Promise<Schemas['DealerOutput']>}
 */
export const createDealer = (body, options) => http.post('/dealers', body, options);

/**
 * @param {{id: string} & Schemas['DealerUpdate']} variables
 * @returns {Promise<Schemas['DealerOutput']>}
 */
export const updateDealer = ({ id, ...body }) => http.patch(`/dealers/${id}`, body);

/**
 * @param {{id: string} & Schemas['SuspensionInput']} variables
 * @returns {Promise<Schemas['DealerOutput']>}
 */
export const suspendDealer = ({ id, ...body }, options) =>
  http.post(`/dealers/${id}/suspend`, body, options);

/**
 * @param {{id: string} & Schemas['SuspensionInput']} variables
 * @returns {Promise<Schemas['DealerOutput']>}
 */
export const resumeDealer = ({ id, ...body }, options) =>
  http.post(`/dealers/${id}/resume`, body, options);

/**
 * @param {{id: string} & Schemas['DealerTransferInput']} variables
 * @returns {Promise<Schemas['DealerOutput']>}
 */
export const transferDealer = ({ id, ...body }, options) =>
  http.post(`/dealers/${id}/transfer`, body, options);

/**
 * @param {{id: string} & Schemas['DealerNoteInput']} variables
 * @returns {Promise<Schemas['DealerNoteOutput']>}
 */
export const addNote = ({ id, ...body }, options) =>
  http.post(`/dealers/${id}/notes`, body, options);

export const deleteNote = ({ id, noteId }) => http.delete(`/dealers/${id}/notes/${noteId}`);
