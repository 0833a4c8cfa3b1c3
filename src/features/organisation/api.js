import { createSaveRequest, http, MAX_PAGE_SIZE } from '../../api';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Page_UserRowOutput_']>} */
export const listUsers = (params) => http.get('/users', params);

/** @returns {Promise<Schemas['UserOutput']>} */
export const getUser = (id) => http.get(`/users/${id}`);

/** @returns {Promise<Schemas['HoldingsOutput']>} */
export const getHoldings = (id) => http.get(`/users/${id}/holdings`);

/**
 * @param {Schemas['UserInput'] | ({id: string} & Schemas['UserPatch'])} variables
 * @returns {Promise<Schemas['UserWithPasswordOutput'] | Schemas['UserOutput']>}
 */
export const saveUser = createSaveRequest('/users');

/** @returns {Promise<Schemas['UserWithPasswordOutput']>} */
export const resetPassword = (id, options) =>
  http.post(`/users/${id}/reset-password`, undefined, options);

/** @param {{id: string} & Partial<Schemas['HandoverInput']>} variables no `ownerId`, no handover */
export const disableUser = ({ id, ...handover }, options) =>
  handover.ownerId
    ? http.post(`/users/${id}/handover`, handover, options)
    : saveUser({ id, status: 'disabled' });

/** @returns {Promise<Schemas['PermissionCatalogOutput']>} */
export const getPermissionCatalog = () => http.get('/permissions');

/** @returns {Promise<Schemas['RoleOutput']>} */
export const getRole = (id) => http.get(`/roles/${id}`);

/**
 * @param {Schemas['RoleInput'] | ({id: string} & Schemas['RolePatch'])} variables
 * @returns {Promise<Schemas['RoleOutput']>}
 */
export const saveRole = createSaveRequest('/roles');

export const deleteRole = (id) => http.delete(`/roles/${id}`);

/** @returns {Promise<Schemas['Page_DepartmentOutput_']>} */
export const listDepartments = (params) => http.get('/departments', params);

/**
 * @param {Schemas['DepartmentInput'] | ({id: string} & Schemas['DepartmentPatch'])} variables
 * @returns {Promise<Schemas['DepartmentOutput']>}
 */
export const saveDepartment = createSaveRequest('/departments');

/** @returns {Promise<Schemas['Page_CrmDepartmentOutput_']>} */
export const listCrmDepartments = (params) => http.get('/crm-departments', params);

/** Reads every page, for the platform's picker, which cannot load more as it scrolls. */
export async function listAllCrmDepartments(cursor) {
  const { items, nextCursor } = await listCrmDepartments({ limit: MAX_PAGE_SIZE, cursor });
  return nextCursor ? [...items, ...(await listAllCrmDepartments(nextCursor))] : items;
}

/** @returns {Promise<Schemas['CrmDepartmentOutput']>} */
export const getCrmDepartment = (id) => http.get(`/crm-departments/${id}`);

/**
 * @param {Schemas['CrmDepartmentInput'] | ({id: string} & Schemas['CrmDepartmentPatch'])} variables
 * @returns {Promise<Schemas['CrmDepartmentOutput']>}
 */
export const saveCrmDepartment = createSaveRequest('/crm-departments');
