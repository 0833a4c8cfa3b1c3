import { Route } from '../../routes';

// A tile's label is the string `tiles.<key>`. `badge` names a count of the Workbench response.
const TILES = {
  dealers: { icon: 'storefront-outline', route: Route.DealerList },
  customers: { icon: 'domain', route: Route.CustomerList },
  prices: { icon: 'tag-outline', route: Route.PriceList },
  expiring: { icon: 'calendar-alert-outline', route: Route.ExpiringList, badge: 'expiring' },
  applications: {
    icon: 'account-plus-outline',
    route: Route.ApplicationList,
    badge: 'applications',
  },

  myInfo: { icon: 'storefront-outline', route: Route.MyInfo },
  myProducts: { icon: 'shape-outline', route: Route.MyInfo, params: { tab: 'products' } },
  secondTierCustomers: { icon: 'domain', route: Route.CustomerList },
  productRegistration: {
    icon: 'clipboard-text-outline',
    route: Route.RegistrationList,
    params: { kind: 'first' },
  },
  secondaryRegistration: {
    icon: 'clipboard-text-multiple-outline',
    route: Route.RegistrationList,
    params: { kind: 'secondary' },
  },

  newOrder: { icon: 'cart-plus', route: Route.OrderForm },
  orders: { icon: 'cart-outline', route: Route.OrderList, badge: 'orders' },
  contracts: { icon: 'file-sign', route: Route.ContractList },
  shipmentQueue: { icon: 'dolly', route: Route.ShipmentQueue, badge: 'shipmentQueue' },
  shipments: { icon: 'truck-outline', route: Route.ShipmentList, badge: 'shipments' },
  returns: { icon: 'package-variant', route: Route.ReturnList, badge: 'returns' },

  invoices: {
    icon: 'receipt-text-outline',
    route: Route.Finance,
    params: { segment: 'invoices' },
    badge: 'invoices',
  },
  receipts: { icon: 'cash-check', route: Route.Finance, params: { segment: 'receipts' } },
  statements: {
    icon: 'file-table-outline',
    route: Route.Finance,
    params: { segment: 'statements' },
    badge: 'statements',
  },
  adjustment: { icon: 'scale-balance', route: Route.AdjustmentForm },

  users: { icon: 'account-multiple-outline', route: Route.UserList },
  roles: { icon: 'shield-account-outline', route: Route.RoleList },
  departments: { icon: 'file-tree-outline', route: Route.DepartmentTree },
  crmDepartments: { icon: 'sitemap-outline', route: Route.CrmDepartmentList },
  products: { icon: 'shape-outline', route: Route.ProductList },
};

const STAFF_GROUPS = [
  {
    key: 'channel',
    tone: 'primary',
    tileKeys: ['dealers', 'customers', 'prices', 'expiring', 'applications'],
  },
  {
    key: 'orders',
    tone: 'info',
    tileKeys: ['orders', 'contracts', 'shipmentQueue', 'shipments', 'returns'],
  },
  {
    key: 'finance',
    tone: 'success',
    tileKeys: ['invoices', 'receipts', 'statements', 'adjustment'],
  },
  {
    key: 'administration',
    tone: 'warning',
    tileKeys: ['users', 'roles', 'departments', 'crmDepartments', 'products'],
  },
];

const DEALER_GROUPS = [
  { key: 'orders', tone: 'info', tileKeys: ['newOrder', 'orders', 'shipments', 'returns'] },
  {
    key: 'business',
    tone: 'primary',
    tileKeys: [
      'myInfo',
      'myProducts',
      'prices',
      'secondTierCustomers',
      'productRegistration',
      'secondaryRegistration',
    ],
  },
  { key: 'finance', tone: 'success', tileKeys: ['invoices', 'receipts', 'statements'] },
];

/** The groups of a side's tiles, each with only the tiles that `canOpenRoute` allows. */
export function listTileGroups(side, canOpenRoute) {
  return (side === 'dealer' ? DEALER_GROUPS : STAFF_GROUPS)
    .map(({ tileKeys, ...group }) => ({
      ...group,
      tiles: tileKeys
        .map((key) => ({ key, ...TILES[key] }))
        .filter((tile) => canOpenRoute(tile.route)),
    }))
    .filter((group) => group.tiles.length > 0);
}
