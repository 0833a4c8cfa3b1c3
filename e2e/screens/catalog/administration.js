import { Route } from '../../../src/routes';
import { findParams, groupScreens, pressControl } from './builders';

const findSalesperson = findParams('/users?search=chen.wei');
const findPendingApplication = findParams('/applications?state=pending');

export const administrationScreens = [
  { route: Route.ApplicationList },
  { route: Route.ApplicationDetail, params: findPendingApplication },
  {
    route: Route.ApplicationDetail,
    name: 'approved',
    params: findParams('/applications?state=approved'),
    roles: ['salesperson', 'administrator'],
  },
  { route: Route.ApplicationForm, params: findPendingApplication },

  ...groupScreens({ roles: ['administrator'] }, [
    { route: Route.UserList },
    { route: Route.UserList, name: 'applications', params: { tab: 'applications' } },
    { route: Route.UserDetail, params: findSalesperson },
    {
      route: Route.UserDetail,
      name: 'disable',
      params: findSalesperson,
      steps: [pressControl('Disable')],
    },
    {
      route: Route.UserDetail,
      name: 'credentials',
      params: findParams('/users?search=tang.li'),
      steps: [pressControl('Reset password'), pressControl('Reset password')],
    },
    { route: Route.UserForm },
    { route: Route.UserForm, name: 'edit', params: findSalesperson },
    { route: Route.RoleList },
    { route: Route.RoleForm },
    { route: Route.RoleForm, name: 'edit', params: findParams('/roles?search=Salesperson') },
    { route: Route.DepartmentTree },
    { route: Route.DepartmentTree, name: 'add', steps: [pressControl('Add department')] },
    { route: Route.CrmDepartmentList },
    { route: Route.CrmDepartmentForm, params: findParams('/crm-departments') },
    { route: Route.ProductList },
    { route: Route.ProductList, name: 'lines', steps: [pressControl('Product lines', 'tab')] },
    { route: Route.ProductForm, params: findParams('/products') },
  ]),
];
