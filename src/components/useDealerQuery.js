import { http, useScreenQuery } from '../api';

/** One dealer's profile and terms. Without `id` the query is disabled. */
export function useDealerQuery(id) {
  return useScreenQuery({
    queryKey: ['dealers', id],
    queryFn: () => http.get(`/dealers/${id}`),
    enabled: Boolean(id),
  });
}
