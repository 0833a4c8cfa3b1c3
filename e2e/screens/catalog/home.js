import { Route } from '../../../src/routes';
import { findParams, groupScreens, openMenu, pressControl } from './builders';

// The roles that see a process of each type in the sample data.
const PROCESS_ROLES = {
  userApp: ['salesperson', 'administrator'],
  customerApp: ['salesperson', 'manager'],
  customerReg: ['manager', 'salesperson'],
  productReg: ['salesperson', 'dealer'],
  secondaryReg: ['salesperson', 'dealer'],
  termChange: ['manager', 'salesperson'],
  price: ['manager', 'salesperson', 'dealer'],
  special: ['salesperson', 'dealer'],
  contract: ['manager', 'salesperson'],
  orderChange: ['salesperson'],
  overLimit: ['salesperson', 'dealer'],
  return: ['salesperson', 'dealer'],
};

function findProcessParams(type) {
  return async (api) => {
    const pendingPage = await api.get(`/processes?tab=pending&type=${type}`);
    const relatedPage = await api.get(`/processes?tab=related&type=${type}`);
    return { id: [...pendingPage.items, ...relatedPage.items][0].id };
  };
}

export const homeScreens = [
  ...groupScreens({ roles: ['visitor'] }, [
    { route: Route.SignIn },
    { route: Route.SignIn, name: 'invalid', steps: [pressControl('Sign in')] },
    { route: Route.AccountApplication },
  ]),
  { route: Route.Workbench },
  { route: Route.Messages },
  { route: Route.Me },
  { route: Route.Me, name: 'language', roles: ['dealer'], steps: [pressControl(/Language/)] },
  { route: Route.EditProfile },
  { route: Route.ChangePassword },

  { route: Route.ProcessCentre },
  ...['reviewed', 'initiated', 'related'].map((tab) => ({
    route: Route.ProcessCentre,
    name: tab,
    roles: ['salesperson', 'manager'],
    params: { tab },
  })),
  ...Object.entries(PROCESS_ROLES).map(([type, roles]) => ({
    route: Route.ProcessDetail,
    name: type,
    roles,
    params: findProcessParams(type),
  })),
  ...groupScreens(
    { route: Route.ProcessDetail, roles: ['salesperson'], params: findProcessParams('overLimit') },
    [
      { name: 'menu', steps: [openMenu] },
      { name: 'reject', steps: [pressControl('Reject')] },
      { name: 'transfer', steps: [openMenu, pressControl(/Transfer/)] },
      { name: 'withdraw', roles: ['dealer'], steps: [pressControl('Withdraw')] },
      { name: 'rejected', params: findParams('/processes?tab=initiated&state=rejected') },
    ],
  ),
];
