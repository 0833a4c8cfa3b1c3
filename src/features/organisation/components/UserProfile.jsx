import { useTranslation } from 'react-i18next';
import { PersonCard } from '../../../components/PersonCard';
import { KeyValue } from '../../../design-system';
import { useRouteLink } from '../../../hooks';
import { Route } from '../../../routes';
import { createCallHandler, formatDate, joinNames } from '../../../utils';
import { getAvatarTone, SideBadge, StatusBadge } from './UserBadges';

export function UserProfile({ user }) {
  const { t } = useTranslation('organisation');
  const linkTo = useRouteLink();
  const badges = (
    <>
      <SideBadge user={user} />
      <StatusBadge user={user} />
    </>
  );
  return (
    <PersonCard name={user.name} tone={getAvatarTone(user)} badges={badges}>
      <KeyValue label={t('users.account')} value={user.account} />
      <KeyValue
        label={t('users.mobile')}
        value={user.mobile}
        onPress={createCallHandler(user.mobile)}
        actionIcon="phone-outline"
      />
      <KeyValue label={t('rolePicker.label')} value={joinNames(user.roleNames)} />
      {user.side === 'dealer' ? (
        <KeyValue
          label={t('users.linkedDealer')}
          value={user.dealerName}
          onPress={linkTo(Route.DealerDetail, { id: user.dealerId })}
        />
      ) : (
        <>
          <KeyValue label={t('users.superior')} value={user.superiorName} />
          <KeyValue label={t('departments.department')} value={user.deptName} />
          <KeyValue label={t('crm.department')} value={user.crmDeptName} />
        </>
      )}
      <KeyValue label={t('users.addedOn')} value={formatDate(user.createdAt)} />
      {user.approvedByName ? (
        <KeyValue label={t('users.approvedBy')} value={user.approvedByName} />
      ) : null}
    </PersonCard>
  );
}
