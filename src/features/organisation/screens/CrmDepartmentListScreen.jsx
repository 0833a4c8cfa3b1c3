import { useTranslation } from 'react-i18next';
import { PagedList, RecordCard, Screen, useSearch } from '../../../design-system';
import { useRouteLink } from '../../../hooks';
import { Route } from '../../../routes';
import { joinParts } from '../../../utils';
import { TreeRow } from '../components/TreeRow';
import { useCrmDepartmentList } from '../hooks';

export function CrmDepartmentListScreen() {
  const { t } = useTranslation('organisation');
  const linkTo = useRouteLink();
  const search = useSearch(t('crm.searchHint'));
  const query = useCrmDepartmentList({ search: search.value });

  const renderDepartment = ({ id, name, code, depth, parentName, managerName, userCount }) => (
    <TreeRow depth={search.value ? 0 : depth}>
      <RecordCard
        icon="sitemap-outline"
        tone={depth === 0 ? 'primary' : 'info'}
        title={name}
        meta={t('userCount', { count: userCount })}
        subtitle={joinParts(code, parentName)}
        detail={managerName ? t('crm.managedBy', { name: managerName }) : t('crm.noManager')}
        detailTone={managerName ? undefined : 'secondary'}
        onPress={linkTo(Route.CrmDepartmentForm, { id })}
      />
    </TreeRow>
  );

  return (
    <Screen title={t('crm.title')}>
      <PagedList
        query={query}
        search={search}
        create={{ label: t('crm.add'), onPress: linkTo(Route.CrmDepartmentForm) }}
        empty={{ icon: 'sitemap-outline', message: t('crm.emptyHint') }}
        renderItem={renderDepartment}
      />
    </Screen>
  );
}
