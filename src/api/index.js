export { ApiError } from './ApiError';
export { useIsOnline } from './connectivity';
export { http } from './http';
export { usePagedQuery, useScreenQuery } from './queries';
export { useWrite } from './useWrite';
