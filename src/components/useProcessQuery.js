import { http, useRecordQuery } from '../api';

export const PROCESSES_QUERY_KEY = ['processes'];

/** @returns {Promise<import('../api/schema').components['schemas']['ProcessOutput']>} */
const getProcess = (id) => http.get(`/processes/${id}`);

/** One process with its record. */
export const useProcessQuery = (id) =>
  useRecordQuery({ queryKey: PROCESSES_QUERY_KEY, getRecord: getProcess, id });
