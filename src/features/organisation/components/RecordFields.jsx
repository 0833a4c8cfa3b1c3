/** The pickers of this feature's records. Each takes RecordField's props. */
import { useTranslation } from 'react-i18next';
import { RecordField } from '../../../design-system';
import { joinNames, joinParts } from '../../../utils';
import { CRM_DEPARTMENT_SOURCE, DEPARTMENT_SOURCE, USER_SOURCE } from '../hooks';

/** RecordField's `initialRecords` for a prefilled link. */
export const toInitialRecords = (id, name) => (id ? [{ id, name }] : []);

/** An active colleague. */
export function StaffField(props) {
  const { t } = useTranslation('organisation');
  return (
    <RecordField
      source={{ ...USER_SOURCE, params: { staffOnly: true, status: 'active' } }}
      searchPlaceholder={t('users.searchHint')}
      empty={{ icon: 'account-multiple-outline' }}
      describeRecord={(user) => ({
        avatarName: user.name,
        title: user.name,
        subtitle: joinParts(joinNames(user.roleNames ?? []), user.deptName),
      })}
      isOptional
      {...props}
    />
  );
}

export function DepartmentField(props) {
  const { t } = useTranslation('organisation');
  return (
    <RecordField
      source={DEPARTMENT_SOURCE}
      searchPlaceholder={t('departments.searchHint')}
      empty={{ icon: 'file-tree-outline' }}
      describeRecord={({ name, parentName }) => ({ title: name, subtitle: parentName })}
      isOptional
      {...props}
    />
  );
}

export function CrmDepartmentField(props) {
  const { t } = useTranslation('organisation');
  return (
    <RecordField
      source={CRM_DEPARTMENT_SOURCE}
      searchPlaceholder={t('crm.searchHint')}
      empty={{ icon: 'sitemap-outline' }}
      describeRecord={({ name, code, parentName }) => ({
        title: name,
        subtitle: joinParts(code, parentName),
      })}
      isOptional
      {...props}
    />
  );
}
