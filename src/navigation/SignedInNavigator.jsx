import { useProfileSync } from '../features/auth';
import { PushBanner } from '../features/messages';
import { TAB_ROUTES, useCanOpenRoute, useCurrentUser, useFeatureRegistry } from '../hooks';
import { Route } from '../routes';
import { MainTabs } from './MainTabs';
import { StackRoot } from './StackRoot';

/** Registers only the screens that the user may open. A temporary password leaves just one. */
export function SignedInNavigator({ initialRoute }) {
  const user = useCurrentUser();
  const { screens } = useFeatureRegistry();
  const canOpenRoute = useCanOpenRoute();
  useProfileSync();

  if (user.mustChangePassword) {
    const passwordScreens = { [Route.ChangePassword]: screens[Route.ChangePassword] };
    return <StackRoot key="temporaryPassword" screens={passwordScreens} />;
  }

  const stackEntries = Object.entries(screens).filter(
    ([name]) => canOpenRoute(name) && !TAB_ROUTES.includes(name),
  );
  const stackScreens = { [Route.Tabs]: MainTabs, ...Object.fromEntries(stackEntries) };
  return (
    <StackRoot screens={stackScreens} initialRoute={initialRoute}>
      <PushBanner />
    </StackRoot>
  );
}
