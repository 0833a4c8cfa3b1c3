import { http, useScreenQuery } from '../api';

export const getProcessQueryKey = (id) => ['processes', id];

/** One process with its record. Without `id` the query is disabled, as in a form not reopened. */
export function useProcessQuery(id) {
  return useScreenQuery({
    queryKey: getProcessQueryKey(id),
    queryFn: () => http.get(`/processes/${id}`),
    enabled: Boolean(id),
  });
}
