import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  ConfirmSheet,
  ListRow,
  Screen,
  ScrollBody,
  useSheet,
} from '../../../design-system';
import { useCurrentUser, useRouteLink } from '../../../hooks';
import { Route } from '../../../routes';
import { useSignOut } from '../../auth';
import { PreferenceCard } from '../components/PreferenceCard';
import { ProfileCard } from '../components/ProfileCard';

export function MeScreen() {
  const { t } = useTranslation('me');
  const user = useCurrentUser();
  const linkTo = useRouteLink();
  const signOut = useSignOut();
  const signOutSheet = useSheet();

  return (
    <Screen title={t('tabs.Me')} isLarge>
      <ScrollBody>
        <ProfileCard user={user} />
        <Card isDivided>
          <ListRow
            icon="account-edit-outline"
            title={t('editProfile')}
            onPress={linkTo(Route.EditProfile)}
          />
          <ListRow
            icon="lock-outline"
            title={t('auth:changePassword')}
            onPress={linkTo(Route.ChangePassword)}
          />
        </Card>
        <PreferenceCard />
        <Button
          label={t('auth:signOut')}
          icon="logout"
          variant="danger"
          onPress={signOutSheet.open}
        />
      </ScrollBody>
      <ConfirmSheet
        sheet={signOutSheet}
        title={t('signOutTitle')}
        message={t('signOutMessage')}
        confirmLabel={t('auth:signOut')}
        onConfirm={signOut}
        isDestructive
      />
    </Screen>
  );
}
