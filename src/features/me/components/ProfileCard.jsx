import { useTranslation } from 'react-i18next';
import { PersonCard } from '../../../components/PersonCard';
import { Badge, KeyValue } from '../../../design-system';

export function ProfileCard({ user }) {
  const { t } = useTranslation('me');
  const badges = user.roleNames.map((name) => <Badge key={name} label={name} tone="primary" />);
  return (
    <PersonCard name={user.name} tone="primary" badges={badges}>
      <KeyValue label={t('account')} value={user.account} />
      <KeyValue label={t('mobile')} value={user.mobile || t('notSet')} />
      {user.dealerName ? <KeyValue label={t('company')} value={user.dealerName} /> : null}
      {user.departmentName ? (
        <KeyValue label={t('department')} value={user.departmentName} />
      ) : null}
      {user.superiorName ? <KeyValue label={t('superior')} value={user.superiorName} /> : null}
    </PersonCard>
  );
}
