import { Route } from '../../routes';
import en from './locales/en.json';
import zh from './locales/zh.json';
import { CrmDepartmentFormScreen } from './screens/CrmDepartmentFormScreen';
import { CrmDepartmentListScreen } from './screens/CrmDepartmentListScreen';
import { DepartmentTreeScreen } from './screens/DepartmentTreeScreen';
import { RoleFormScreen } from './screens/RoleFormScreen';
import { RoleListScreen } from './screens/RoleListScreen';
import { UserDetailScreen } from './screens/UserDetailScreen';
import { UserFormScreen } from './screens/UserFormScreen';
import { UserListScreen } from './screens/UserListScreen';

export const locales = { en, zh };

export const screens = {
  [Route.UserList]: UserListScreen,
  [Route.UserDetail]: UserDetailScreen,
  [Route.UserForm]: UserFormScreen,
  [Route.RoleList]: RoleListScreen,
  [Route.RoleForm]: RoleFormScreen,
  [Route.DepartmentTree]: DepartmentTreeScreen,
  [Route.CrmDepartmentList]: CrmDepartmentListScreen,
  [Route.CrmDepartmentForm]: CrmDepartmentFormScreen,
};
