export const createRole = (fields) => ({
  id: 'role-1',
  name: 'Sales',
  permissions: ['customer.*'],
  permissionCount: 2,
  sides: ['sales', 'admin'],
  userCount: 0,
  allowedActions: ['edit', 'delete'],
  ...fields,
});

/** A user as GET /users/{id} describes them. */
export const createManagedUser = (fields) => ({
  id: 'user-7',
  account: 'lin.yue',
  name: 'Lin Yue',
  mobile: '13800138003',
  side: 'sales',
  status: 'active',
  roleIds: ['role-1'],
  roles: [{ id: 'role-1', name: 'Sales' }],
  roleNames: ['Sales'],
  customerIds: [],
  customers: [],
  dealerId: null,
  superiorId: null,
  deptId: null,
  crmDeptId: null,
  permissions: ['customer.read', 'customer.manage'],
  isAdministrator: false,
  passwordExpiresAt: null,
  createdAt: '2026-03-02T02:00:00Z',
  allowedActions: ['edit', 'resetPassword', 'disable'],
  ...fields,
});

export const createUserWithPassword = (fields) =>
  createManagedUser({
    temporaryPassword: 'uw4b4h4dpv38',
    passwordExpiresAt: '2027-01-18T02:00:00Z',
    ...fields,
  });

export const createApplication = (fields) => ({
  id: 'application-1',
  name: 'Han Xue',
  company: 'Huadong Electric Trading',
  mobile: '13900139001',
  side: 'sales',
  note: '',
  state: 'pending',
  createdAt: '2027-01-10T01:00:00Z',
  isAccountTaken: false,
  allowedActions: ['edit', 'approve', 'reject'],
  ...fields,
});
