import { http } from '../../api';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Page_MessageOutput_']>} */
export const listMessages = (params) => http.get('/messages', params);

export const markMessageRead = (id) => http.postWithoutKey(`/messages/${id}/read`);

export const markAllMessagesRead = (_, options) => http.post('/messages/read-all', {}, options);

export const savePushToken = (pushToken) => http.put('/auth/push-token', { pushToken });
