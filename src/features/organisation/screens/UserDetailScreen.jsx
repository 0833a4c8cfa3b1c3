import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CredentialsScreen } from '../../../components/CredentialsScreen';
import { DetailScreen, Section, useSheet } from '../../../design-system';
import { useRouteLink } from '../../../hooks';
import { Route } from '../../../routes';
import { DisableUserSheet } from '../components/DisableUserSheet';
import { Holdings } from '../components/Holdings';
import { LinkedCustomers } from '../components/LinkedCustomers';
import { PasswordNotice } from '../components/PasswordNotice';
import { PermissionSummary } from '../components/PermissionSummary';
import { UserActionBar } from '../components/UserActionBar';
import { UserProfile } from '../components/UserProfile';
import { listHeldKinds, useTransferableKinds } from '../holdings';
import { useHoldingsQuery, useUserQuery } from '../hooks';

function HoldingsSection({ user, holdings, onTransfer }) {
  const { t } = useTranslation('organisation');
  const canTransfer =
    useTransferableKinds(holdings).length > 0 && user.allowedActions.includes('enable');
  return holdings && listHeldKinds(holdings).length > 0 ? (
    <Section
      title={t('holdings.title')}
      action={canTransfer && { label: t('handover.submit'), onPress: onTransfer }}
    >
      <Holdings holdings={holdings} />
    </Section>
  ) : null;
}

export function UserDetailScreen({ route }) {
  const { t } = useTranslation('organisation');
  const { id } = route.params;
  const query = useUserQuery(id);
  const holdingsQuery = useHoldingsQuery(id);
  const disableSheet = useSheet();
  const linkTo = useRouteLink();
  const openForm = linkTo(Route.UserForm, { id });
  const [userWithPassword, setUserWithPassword] = useState(null);
  const editAction = { icon: 'pencil-outline', label: t('users.edit'), onPress: openForm };

  if (userWithPassword) {
    return <CredentialsScreen user={userWithPassword} onDone={() => setUserWithPassword(null)} />;
  }
  return (
    <DetailScreen
      title={t('users.user')}
      query={query}
      actions={[query.data?.allowedActions.includes('edit') && editAction]}
      footer={(user) => (
        <>
          <UserActionBar
            user={user}
            onDisable={disableSheet.open}
            onResetPassword={setUserWithPassword}
          />
          <DisableUserSheet sheet={disableSheet} user={user} holdingsQuery={holdingsQuery} />
        </>
      )}
    >
      {(user) => (
        <>
          <UserProfile user={user} />
          <PasswordNotice user={user} />
          <HoldingsSection
            user={user}
            holdings={holdingsQuery.data}
            onTransfer={disableSheet.open}
          />
          <LinkedCustomers customers={user.customers} />
          <PermissionSummary user={user} />
        </>
      )}
    </DetailScreen>
  );
}
