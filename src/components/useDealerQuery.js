import { http, useRecordQuery } from '../api';

/** @returns {Promise<import('../api/schema').components['schemas']['DealerOutput']>} */
const getDealer = (id) => http.get(`/dealers/${id}`);

/** One dealer's profile and terms. */
export const useDealerQuery = (id) =>
  useRecordQuery({ queryKey: ['dealers'], getRecord: getDealer, id });
