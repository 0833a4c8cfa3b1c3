import { useTranslation } from 'react-i18next';
import { describeRoleSize, hasAllPermissions } from '../../../components/RolePicker';
import { Badge, PagedList, RecordCard, Screen, useSearch } from '../../../design-system';
import { useRouteLink } from '../../../hooks';
import { Route } from '../../../routes';
import { joinParts } from '../../../utils';
import { useRoleList } from '../hooks';

export function RoleListScreen() {
  const { t } = useTranslation('organisation');
  const linkTo = useRouteLink();
  const search = useSearch(t('rolePicker.searchHint'));
  const query = useRoleList({ search: search.value });

  const renderRole = (role) => (
    <RecordCard
      icon={hasAllPermissions(role) ? 'shield-crown-outline' : 'shield-account-outline'}
      tone={hasAllPermissions(role) ? 'warning' : 'primary'}
      title={role.name}
      badge={<Badge label={t('userCount', { count: role.userCount })} />}
      subtitle={joinParts(
        describeRoleSize(role, t),
        role.sides.map((side) => t(`sides.${side}`)).join(' / '),
      )}
      onPress={linkTo(Route.RoleForm, { id: role.id })}
    />
  );

  return (
    <Screen title={t('roles.title')}>
      <PagedList
        query={query}
        search={search}
        create={{ label: t('roles.add'), onPress: linkTo(Route.RoleForm) }}
        empty={{ icon: 'shield-account-outline' }}
        renderItem={renderRole}
      />
    </Screen>
  );
}
