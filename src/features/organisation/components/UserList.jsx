import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordFilterChip } from '../../../components/RecordFilterChip';
import { ROLE_SOURCE } from '../../../components/RolePicker';
import { PagedList, RecordCard } from '../../../design-system';
import { useRouteLink } from '../../../hooks';
import { Route } from '../../../routes';
import { joinNames, joinParts } from '../../../utils';
import { useUserList } from '../hooks';
import { SIDES } from '../userForm';
import { getAvatarTone, SideBadge, StatusBadge } from './UserBadges';

const DISABLED_FILTER = 'disabled';

export function UserList({ initialRole = null }) {
  const { t } = useTranslation('organisation');
  const linkTo = useRouteLink();
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState(null);
  const [role, setRole] = useState(initialRole);
  const filterParams = filter === DISABLED_FILTER ? { status: filter } : { side: filter };
  const query = useUserList({ search, roleId: role?.id, ...filterParams });

  const options = [
    { value: null, label: t('all') },
    ...SIDES.map((side) => ({ value: side, label: t(`sides.${side}`) })),
    { value: DISABLED_FILTER, label: t('users.disabled') },
  ];
  const roleChip = (
    <RecordFilterChip
      label={t('roles.role')}
      source={ROLE_SOURCE}
      value={role}
      onChange={setRole}
    />
  );

  const renderUser = (user) => (
    <RecordCard
      avatarName={user.name}
      tone={getAvatarTone(user)}
      title={user.name}
      badge={user.status === 'active' ? <SideBadge user={user} /> : <StatusBadge user={user} />}
      subtitle={joinParts(
        joinNames(user.roleNames) || t('users.noRole'),
        user.dealerName ?? user.deptName,
      )}
      onPress={linkTo(Route.UserDetail, { id: user.id })}
    />
  );

  return (
    <PagedList
      query={query}
      search={{ value: search, onChange: setSearch, placeholder: t('users.searchHint') }}
      filter={{ options, value: filter, onChange: setFilter, children: roleChip }}
      isFiltered={Boolean(role)}
      onClearFilters={() => setRole(null)}
      create={{ label: t('users.add'), onPress: linkTo(Route.UserForm) }}
      empty={{ icon: 'account-multiple-outline' }}
      renderItem={renderUser}
    />
  );
}
