import { Route } from '../../../src/routes';
import {
  answerWith,
  fillTextbox,
  findParams,
  groupScreens,
  openMenu,
  pressControl,
} from './builders';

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

/** The sample company has finished its set-up, so the server sends no steps. */
function addSetupSteps(page) {
  const setupSteps = ['roles', 'users', 'products', 'dealers'].map((step) => ({
    step,
    isDone: step === 'roles',
  }));
  return page.route('**/api/workbench', async (route) => {
    const workbench = await (await route.fetch()).json();
    await route.fulfill({ json: { ...workbench, setupSteps } });
  });
}

export const homeScreens = [
  ...groupScreens({ roles: ['visitor'] }, [
    { route: Route.SignIn },
    { route: Route.SignIn, name: 'invalid', steps: [pressControl('Sign in')] },
    { route: Route.AccountApplication },
    {
      route: Route.AccountApplication,
      name: 'sent',
      intercept: answerWith('**/api/applications', 201, { mobile: '13900139010' }),
      steps: [
        fillTextbox('Name', 'Qian Yu'),
        fillTextbox('Company', 'Huadong Electric Trading'),
        fillTextbox('Mobile', '13900139010'),
        pressControl('Dealer', 'radio'),
        pressControl('Submit'),
      ],
    },
  ]),
  { route: Route.Workbench },
  { route: Route.Workbench, name: 'setup', roles: ['administrator'], intercept: addSetupSteps },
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
