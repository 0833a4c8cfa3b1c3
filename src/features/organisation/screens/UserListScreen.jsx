import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, Tabs } from '../../../design-system';
import { usePermission } from '../../../hooks';
import { ApplicationList } from '../../applications';
import { UserList } from '../components/UserList';

export function UserListScreen({ route }) {
  const { t } = useTranslation('organisation');
  const canReviewApplications = usePermission('application.review');
  const [tab, setTab] = useState(route.params.tab ?? 'users');
  const tabs = [
    { value: 'users', label: t('users.title') },
    { value: 'applications', label: t('applications:pendingApplications') },
  ];
  return (
    <Screen title={t('users.title')}>
      {canReviewApplications && <Tabs options={tabs} value={tab} onChange={setTab} />}
      {canReviewApplications && tab === 'applications' ? (
        <ApplicationList />
      ) : (
        <UserList initialRole={route.params.role} />
      )}
    </Screen>
  );
}
