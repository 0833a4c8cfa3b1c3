import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { Route, routePermissions } from '../routes';
import { useCurrentUser } from './useCurrentUser';
import { useFeatureRegistry } from './useFeatureRegistry';

export const TAB_ROUTES = [Route.Workbench, Route.ProcessCentre, Route.Messages, Route.Me];

/** Returns `canOpenRoute(route)`: whether its screen is registered and the user may open it. */
export function useCanOpenRoute() {
  const user = useCurrentUser();
  const { screens, signedOutScreens } = useFeatureRegistry();
  return useCallback(
    (route) => {
      if (!user) {
        return route in signedOutScreens;
      }
      const permission = routePermissions[route];
      return route in screens && (!permission || user.permissions.includes(permission));
    },
    [screens, signedOutScreens, user],
  );
}

/**
 * Returns `linkTo(route, params)`, which gives an `onPress` handler, or undefined when the user
 * cannot open `route`. Rows, cards and links without a handler render as plain content.
 * Without `isInScope`, as for the records behind a transferred review, it gives no handler at all.
 */
export function useRouteLink({ isInScope = true } = {}) {
  const navigation = useNavigation();
  const canOpenRoute = useCanOpenRoute();
  return useCallback(
    (route, params) => {
      if (!isInScope || !canOpenRoute(route)) {
        return undefined;
      }
      return TAB_ROUTES.includes(route)
        ? () => navigation.navigate(Route.Tabs, { screen: route, params }, { pop: true })
        : () => navigation.navigate(route, params);
    },
    [canOpenRoute, isInScope, navigation],
  );
}
