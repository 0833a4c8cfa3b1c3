export { useIsOnline } from './connectivity';
export { createSaveRequest, http } from './http';
export { MAX_PAGE_SIZE, usePagedQuery, useRecordQuery, useScreenQuery } from './queries';
export { useWrite } from './useWrite';
