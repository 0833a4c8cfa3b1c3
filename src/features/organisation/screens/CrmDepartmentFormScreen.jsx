import { useTranslation } from 'react-i18next';
import * as yup from 'yup';
import {
  Card,
  CodeField,
  FormLoader,
  FormScreen,
  TextField,
  useValidatedForm,
} from '../../../design-system';
import { createChoiceRule, createTextRule } from '../../../utils';
import { CrmDepartmentField, StaffField, toInitialRecords } from '../components/RecordFields';
import { useCrmDepartmentQuery, useSaveCrmDepartment } from '../hooks';

const schema = yup.object({
  name: createTextRule(),
  code: createTextRule({ max: 40 }),
  parentId: createChoiceRule({ isOptional: true }),
  managerId: createChoiceRule({ isOptional: true }),
});

function CrmDepartmentForm({ title, department = {}, onSaved }) {
  const { t } = useTranslation('organisation');
  const { id, name = '', code = '', parentId = null, managerId = null } = department;
  const form = useValidatedForm(schema, { name, code, parentId, managerId });
  const save = useSaveCrmDepartment({ successMessage: t('crm.saved'), onSuccess: onSaved });
  return (
    <FormScreen
      title={title}
      form={form}
      write={save}
      toVariables={(values) => ({ id, ...values })}
      submitLabel={t('actions.save')}
    >
      <Card gap="lg">
        <TextField name="name" label={t('name')} autoCapitalize="words" />
        <CodeField
          name="code"
          label={t('crm.code')}
          hint={t('crm.codeHint')}
          autoCapitalize="characters"
        />
        <CrmDepartmentField
          name="parentId"
          label={t('parent')}
          placeholder={t('topLevel')}
          initialRecords={toInitialRecords(parentId, department.parentName)}
        />
        <StaffField
          name="managerId"
          label={t('crm.manager')}
          hint={t('crm.managerHint')}
          initialRecords={toInitialRecords(managerId, department.managerName)}
        />
      </Card>
    </FormScreen>
  );
}

export function CrmDepartmentFormScreen({ route, navigation }) {
  const { t } = useTranslation('organisation');
  const { id } = route.params;
  const title = t(id ? 'crm.edit' : 'crm.add');
  const query = useCrmDepartmentQuery(id);
  const goBack = () => navigation.goBack();
  return (
    <FormLoader title={title} queries={[query]}>
      {(department) => <CrmDepartmentForm title={title} department={department} onSaved={goBack} />}
    </FormLoader>
  );
}
