import { routePermissions } from '../../src/routes';

/** A salesperson with every permission that a route needs, and `process.review`. */
export const createUser = (fields) => ({
  id: 'user-1',
  account: 'chen.wei',
  name: 'Chen Wei',
  mobile: '13800138000',
  side: 'sales',
  permissions: [...new Set(Object.values(routePermissions)), 'process.review'],
  isAdministrator: false,
  mustChangePassword: false,
  dealerId: null,
  dealerName: null,
  departmentName: 'East China Sales',
  superiorName: 'Zhang Min',
  roleNames: ['Salesperson'],
  timeZone: 'Asia/Shanghai',
  ...fields,
});

export const createDealerUser = (fields) =>
  createUser({
    id: 'user-2',
    account: 'liu.fang',
    name: 'Liu Fang',
    side: 'dealer',
    permissions: [...new Set(Object.values(routePermissions))],
    dealerId: 'dealer-1',
    dealerName: 'Huadong Electric Trading',
    departmentName: null,
    superiorName: null,
    roleNames: ['Dealer'],
    ...fields,
  });

export const createWorkbench = (fields) => ({
  month: '2027-01',
  orderTotal: '0.00',
  orderCount: 0,
  outstanding: '0.00',
  overdue: '0.00',
  credit: null,
  recentOrders: [],
  oldestPendingReviewAt: null,
  badges: {},
  setupSteps: null,
  ...fields,
});

export const createPage = (items, fields) => ({ items, nextCursor: null, ...fields });
