import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CredentialsScreen } from '../../../components/CredentialsScreen';
import { hasVisibleData, Screen } from '../../../design-system';
import { useRouteLink } from '../../../hooks';
import { Route } from '../../../routes';
import { DecidedApplication } from '../components/DecidedApplication';
import { PendingApplication } from '../components/PendingApplication';
import { useApplicationQuery } from '../hooks';

export function ApplicationDetailScreen({ route }) {
  const { t } = useTranslation('applications');
  const { id } = route.params;
  const query = useApplicationQuery(id);
  const linkTo = useRouteLink();
  const openForm = linkTo(Route.ApplicationForm, { id });
  const [userWithPassword, setUserWithPassword] = useState(null);
  const isPending = hasVisibleData(query) && query.data.state === 'pending';
  const editAction = { icon: 'pencil-outline', label: t('editDetails'), onPress: openForm };

  if (userWithPassword) {
    return <CredentialsScreen user={userWithPassword} onDone={() => setUserWithPassword(null)} />;
  }
  return (
    <Screen title={t('processTypes.userApp')} actions={[isPending && editAction]}>
      {isPending ? (
        // Roles and a dealer that were chosen for one side do not carry over to the other.
        <PendingApplication key={query.data.side} query={query} onApprove={setUserWithPassword} />
      ) : (
        <DecidedApplication id={id} query={query} onReissue={setUserWithPassword} />
      )}
    </Screen>
  );
}
