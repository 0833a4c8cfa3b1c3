import { Route } from '../../../src/routes';
import { findParams, findRow, groupScreens, openMenu, pressControl } from './builders';

const DEALER_PATH = '/dealers?search=Huadong';
const SALES_ROLES = ['salesperson', 'manager', 'administrator'];
const DEALER_READER_ROLES = [...SALES_ROLES, 'finance'];

const findDealerParams = findParams(DEALER_PATH, 'dealerId');
const findTabParams = (tab) => findParams(DEALER_PATH, 'id', { tab });

async function findProductParams(api) {
  const { dealerId } = await findDealerParams(api);
  const hasOwnPrice = (product) => product.priceSource !== 'list';
  const product = await findRow(api, `/dealers/${dealerId}/products`, hasOwnPrice);
  return { dealerId, productId: product.id };
}

export const dealerScreens = [
  { route: Route.DealerList, roles: DEALER_READER_ROLES },
  {
    route: Route.DealerList,
    name: 'sort',
    roles: ['salesperson'],
    steps: [pressControl('Sort by')],
  },
  ...['overview', 'products', 'prices', 'terms', 'orders', 'activity'].map((tab) => ({
    route: Route.DealerDetail,
    name: tab,
    roles: ['products', 'prices'].includes(tab) ? SALES_ROLES : DEALER_READER_ROLES,
    params: findTabParams(tab),
  })),
  ...groupScreens({ route: Route.DealerDetail, roles: ['manager'], params: findTabParams() }, [
    { name: 'menu', steps: [openMenu] },
    { name: 'note', steps: [pressControl('Add note')] },
    { name: 'transfer', steps: [openMenu, pressControl(/Transfer dealer/)] },
    { name: 'renew', params: findTabParams('products'), steps: [pressControl(/^Renew/)] },
    { name: 'suspended', params: findParams('/dealers?filter=suspended') },
  ]),
  { route: Route.DealerForm },
  { route: Route.DealerForm, name: 'edit', params: findParams(DEALER_PATH) },
  { route: Route.PaymentTermsForm, params: findDealerParams },
  ...['profile', 'authorisations', 'products', 'prices', 'orders'].map((tab) => ({
    route: Route.MyInfo,
    name: tab,
    roles: ['dealer'],
    params: { tab },
  })),

  { route: Route.AuthorisationForm, params: findDealerParams },
  { route: Route.DealerProductDetail, params: findProductParams },
  { route: Route.ExpiringList },
  { route: Route.PriceList },
  { route: Route.PriceDetail, params: findParams('/price-requests?status=inForce&kind=special') },
  { route: Route.PriceForm },
  {
    route: Route.PriceForm,
    name: 'renewal',
    params: findParams('/price-requests?status=inForce', 'sourcePriceId'),
  },
];
