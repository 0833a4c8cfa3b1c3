import { useTranslation } from 'react-i18next';
import { Screen } from '../../../design-system';
import { ApplicationList } from '../components/ApplicationList';

export function ApplicationListScreen() {
  const { t } = useTranslation('applications');
  return (
    <Screen title={t('pendingApplications')}>
      <ApplicationList />
    </Screen>
  );
}
