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

/** @param {Schemas['TermChangeInput']} body */
export const requestTermChange = (body, options) => http.post('/payment-terms', body, options);

/** @param {Schemas['DealerInput']} body */
export const createDealer = (body, options) => http.post('/dealers', body, options);

/** @param {{id: string} & Schemas['DealerUpdate']} variables */
export const updateDealer = ({ id, ...body }) => http.patch(`/dealers/${id}`, body);

const createDealerAction =
  (action) =>
  ({ id, ...body }, options) =>
    http.post(`/dealers/${id}/${action}`, body, options);

export const suspendDealer = createDealerAction('suspend');
export const resumeDealer = createDealerAction('resume');
export const transferDealer = createDealerAction('transfer');
export const addNote = createDealerAction('notes');

export const deleteNote = ({ id, noteId }) => http.delete(`/dealers/${id}/notes/${noteId}`);
