import { usePagedQuery, useRecordQuery, useWrite } from '../../api';
import * as api from './api';

export const useApplicationList = (params) =>
  usePagedQuery({ queryKey: ['applications'], fetchPage: api.listApplications, params });

export const useApplicationQuery = (id) =>
  useRecordQuery({ queryKey: ['applications'], getRecord: api.getApplication, id });

export const useSubmitApplication = (options) => useWrite(api.submitApplication, options);
export const useUpdateApplication = (options) => useWrite(api.updateApplication, options);
export const useApproveApplication = (options) => useWrite(api.approveApplication, options);
export const useRejectApplication = (options) => useWrite(api.rejectApplication, options);
export const useReissuePassword = (options) => useWrite(api.reissuePassword, options);
