import { useFeatureRegistry } from '../hooks';
import { Route } from '../routes';
import { StackRoot } from './StackRoot';

export function SignedOutNavigator({ initialRoute }) {
  const { signedOutScreens } = useFeatureRegistry();
  const screens = { [Route.SignIn]: signedOutScreens[Route.SignIn], ...signedOutScreens };
  return <StackRoot screens={screens} initialRoute={initialRoute} />;
}
