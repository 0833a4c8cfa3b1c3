import { Route } from '../../../src/routes';
import { answerWith, fillTextbox, findParams, groupScreens, pressControl } from './builders';

const ORDER_REQUESTS = /\/api\/orders/;
const UNKNOWN_ID = '00000000-0000-7000-8000-000000000000';

const holdRequests = (page) => page.route(/\/api\/(orders|workbench)/, () => {});

async function disconnect(page) {
  await page.context().setOffline(true);
  await page.getByText('Offline', { exact: true }).last().waitFor();
}

async function searchForNothing(page) {
  await page.getByRole('searchbox').fill('zzz');
  await page.getByText('No matches').waitFor();
}

const SHARED_STATES = [
  { name: 'loading', intercept: holdRequests, isLoading: true },
  { name: 'error', intercept: answerWith(ORDER_REQUESTS, 500, { code: 'internalError' }) },
  { name: 'noPermission', intercept: answerWith(ORDER_REQUESTS, 403, { code: 'noPermission' }) },
  { name: 'offline', steps: [disconnect] },
  { name: 'offlineUncached', intercept: holdRequests, isLoading: true, steps: [disconnect] },
];

/** The states of the shared list, detail and form, which every feature inherits. */
export const stateScreens = groupScreens({ roles: ['dealer'] }, [
  ...groupScreens({ route: Route.OrderList }, [
    ...SHARED_STATES,
    { name: 'empty', intercept: answerWith(ORDER_REQUESTS, 200, { items: [], nextCursor: null }) },
    { name: 'noMatches', steps: [searchForNothing] },
  ]),
  ...groupScreens({ route: Route.OrderDetail, params: findParams('/orders?status=confirmed') }, [
    ...SHARED_STATES,
    { name: 'notFound', params: { id: UNKNOWN_ID } },
  ]),
  ...groupScreens({ route: Route.CustomerForm }, [
    { name: 'invalid', steps: [pressControl(/^Save/)] },
    { name: 'discard', steps: [fillTextbox('Company name', 'Acme'), pressControl('Back')] },
    { name: 'offline', steps: [disconnect] },
  ]),
  { route: Route.Workbench, name: 'loading', intercept: holdRequests, isLoading: true },
  { route: Route.Workbench, name: 'offline', steps: [disconnect] },
]);
