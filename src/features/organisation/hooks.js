import { usePagedQuery, useScreenQuery, useWrite } from '../../api';
import { ROLE_SOURCE } from '../../components/RolePicker';
import * as api from './api';

export const USER_SOURCE = { queryKey: ['users'], fetchPage: api.listUsers };
export const DEPARTMENT_SOURCE = { queryKey: ['departments'], fetchPage: api.listDepartments };
export const CRM_DEPARTMENT_SOURCE = {
  queryKey: ['crmDepartments'],
  fetchPage: api.listCrmDepartments,
};

const useRecordQuery = (name, getRecord, id) =>
  useScreenQuery({ queryKey: [name, id], queryFn: () => getRecord(id), enabled: Boolean(id) });

export const useUserList = (params) => usePagedQuery({ ...USER_SOURCE, params });
export const useUserQuery = (id) => useRecordQuery('users', api.getUser, id);
export const useHoldingsQuery = (id) => useRecordQuery('holdings', api.getHoldings, id);
export const useSaveUser = (options) => useWrite(api.saveUser, options);
export const useResetPassword = (options) => useWrite(api.resetPassword, options);
export const useDisableUser = (options) => useWrite(api.disableUser, options);

export const useRoleList = (params) => usePagedQuery({ ...ROLE_SOURCE, params });
export const useRoleQuery = (id) => useRecordQuery('roles', api.getRole, id);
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
  useRecordQuery('crmDepartments', api.getCrmDepartment, id);
export const useSaveCrmDepartment = (options) => useWrite(api.saveCrmDepartment, options);
