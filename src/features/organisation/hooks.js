import { usePagedQuery, useRecordQuery, useScreenQuery, useWrite } from '../../api';
import { ROLE_SOURCE } from '../../components/RolePicker';
import * as api from './api';

export const USER_SOURCE = { queryKey: ['users'], fetchPage: api.listUsers };
export const DEPARTMENT_SOURCE = { queryKey: ['departments'], fetchPage: api.listDepartments };
export const CRM_DEPARTMENT_SOURCE = {
  queryKey: ['crmDepartments'],
  fetchPage: api.listCrmDepartments,
};

export const useUserList = (params) => usePagedQuery({ ...USER_SOURCE, params });
export const useUserQuery = (id) =>
  useRecordQuery({ queryKey: ['users'], getRecord: api.getUser, id });
export const useHoldingsQuery = (id) =>
  useRecordQuery({ queryKey: ['holdings'], getRecord: api.getHoldings, id });
export const useSaveUser = (options) => useWrite(api.saveUser, options);
export const useResetPassword = (options) => useWrite(api.resetPassword, options);
export const useDisableUser = (options) => useWrite(api.disableUser, options);

export const useRoleList = (params) => usePagedQuery({ ...ROLE_SOURCE, params });
export const useRoleQuery = (id) =>
  useRecordQuery({ queryKey: ['roles'], getRecord: api.getRole, id });
export const usePermissionCatalogQuery = () =>
  useScreenQuery({ queryKey: ['permissions'], queryFn: api.getPermissionCatalog });
export const useSaveRole = (options) => useWrite(api.saveRole, options);
export const useDeleteRole = (options) => useWrite(api.deleteRole, options);

export const useDepartmentList = (params) => usePagedQuery({ ...DEPARTMENT_SOURCE, params });
export const useSaveDepartment = (options) => useWrite(api.saveDepartment, options);

export const useCrmDepartmentList = (params) => usePagedQuery({ ...CRM_DEPARTMENT_SOURCE, params });
export const useAllCrmDepartmentsQuery = () =>
  useScreenQuery({ queryKey: ['allCrmDepartments'], queryFn: () => api.listAllCrmDepartments() });
export const useCrmDepartmentQuery = (id) =>
  useRecordQuery({ queryKey: ['crmDepartments'], getRecord: api.getCrmDepartment, id });
export const useSaveCrmDepartment = (options) => useWrite(api.saveCrmDepartment, options);
