import { useTranslation } from 'react-i18next';
import { PagedList, Screen, Text, useSearch, useSheet } from '../../../design-system';
import { useRouteLink } from '../../../hooks';
import { Route } from '../../../routes';
import { DepartmentCard } from '../components/DepartmentCard';
import { DepartmentSheet } from '../components/DepartmentSheet';
import { TreeRow } from '../components/TreeRow';
import { useAllCrmDepartmentsQuery, useDepartmentList, useSaveDepartment } from '../hooks';

// Names may repeat, and then the code tells them apart.
function toCrmOption({ id, name, code }, _index, crmDepartments) {
  const isAmbiguous = crmDepartments.some((other) => other.name === name && other.id !== id);
  return { value: id, label: isAmbiguous ? `${name} (${code})` : name };
}

export function DepartmentTreeScreen() {
  const { t } = useTranslation('organisation');
  const linkTo = useRouteLink();
  const search = useSearch(t('departments.searchHint'));
  const query = useDepartmentList({ search: search.value });
  const crmOptions = useAllCrmDepartmentsQuery().data?.map(toCrmOption);
  const sheet = useSheet();
  const saveMapping = useSaveDepartment({ successMessage: t('departments.mapped') });

  // The picker keeps the user's choice until the list has the saved one.
  const isMapping = saveMapping.isPending || (query.isFetching && !saveMapping.error);
  const applyChoice = (department) =>
    isMapping && saveMapping.variables?.id === department.id
      ? { ...department, ...saveMapping.variables }
      : department;

  const renderDepartment = (department) => (
    <TreeRow depth={search.value ? 0 : department.depth}>
      <DepartmentCard
        department={applyChoice(department)}
        crmOptions={crmOptions}
        onMap={(crmDeptId) => saveMapping.send({ id: department.id, crmDeptId })}
        onAddChild={() => sheet.open({ parentId: department.id, parentName: department.name })}
        onEdit={() => sheet.open(department)}
      />
    </TreeRow>
  );
  const explanation = (
    <Text variant="caption" tone="secondary">
      {t('departments.explanation')}
    </Text>
  );
  const crmAction = {
    icon: 'sitemap-outline',
    label: t('crm.title'),
    onPress: linkTo(Route.CrmDepartmentList),
  };

  return (
    <Screen title={t('departments.title')} actions={[crmAction]}>
      <PagedList
        query={query}
        search={search}
        summary={query.items.length > 0 ? explanation : undefined}
        create={{ label: t('departments.add'), onPress: () => sheet.open({}) }}
        empty={{ icon: 'file-tree-outline', message: t('departments.emptyHint') }}
        renderItem={renderDepartment}
      />
      <DepartmentSheet sheet={sheet} />
    </Screen>
  );
}
