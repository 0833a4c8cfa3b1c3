import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordFilterChip } from '../../../components/RecordFilterChip';
import { ROLE_SOURCE } from '../../../components/RolePicker';
import { createFilterOptions, PagedList, RecordCard, useSearch } from '../../../design-system';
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
  const search = useSearch(t('users.searchHint'));
  const [filter, setFilter] = useState(null);
  const [role, setRole] = useState(initialRole);
  const filterParams = filter === DISABLED_FILTER ? { status: filter } : { side: filter };
  const query = useUserList({ search: search.value, roleId: role?.id, ...filterParams });

  const options = createFilterOptions([...SIDES, DISABLED_FILTER], (value) =>
    t(value === DISABLED_FILTER ? 'users.disabled' : `sides.${value}`),
  );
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
      search={search}
      filter={{ options, value: filter, onChange: setFilter, children: roleChip }}
      isFiltered={Boolean(role)}
      onClearFilters={() => setRole(null)}
      create={{ label: t('users.add'), onPress: linkTo(Route.UserForm) }}
      empty={{ icon: 'account-multiple-outline' }}
      renderItem={renderUser}
    />
  );
}
