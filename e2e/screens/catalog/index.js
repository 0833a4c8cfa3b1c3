import { Route } from '../../../src/routes';
import { administrationScreens } from './administration';
import { customerScreens } from './customers';
import { dealerScreens } from './dealers';
import { financeScreens } from './finance';
import { homeScreens } from './home';
import { orderScreens } from './orders';
import { stateScreens } from './states';

/**
 * @typedef {object} Screen
 * @property {string} route
 * @property {string} [name] tells apart the screens of one route
 * @property {string[]} [roles] by default, every signed-in role with the route's permission
 * @property {object|function} [params] the route's params, or `(api) => Promise` of them
 * @property {function[]} [steps] each `(page) => Promise`, run in English once the route has loaded
 * @property {function} [intercept] `(page) => Promise`, run before the route opens
 * @property {boolean} [isLoading] the screen is shown while its request is pending
 */

/** Everything that is captured and checked, each with an `id` such as `OrderDetail-draft`. */
export const SCREENS = [
  ...homeScreens,
  ...dealerScreens,
  ...orderScreens,
  ...customerScreens,
  ...financeScreens,
  ...administrationScreens,
  ...stateScreens,
].map((screen) => ({ ...screen, id: [screen.route, screen.name].filter(Boolean).join('-') }));

export function listUncoveredRoutes() {
  // Route.Tabs is the navigator around the four tab screens.
  const coveredRoutes = [Route.Tabs, ...SCREENS.map(({ route }) => route)];
  return Object.values(Route).filter((route) => !coveredRoutes.includes(route));
}
