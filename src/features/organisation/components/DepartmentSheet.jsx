import { useTranslation } from 'react-i18next';
import * as yup from 'yup';
import { FormSheet, TextField } from '../../../design-system';
import { createChoiceRule, createTextRule } from '../../../utils';
import { useSaveDepartment } from '../hooks';
import { DepartmentField, toInitialRecords } from './RecordFields';

const schema = yup.object({
  name: createTextRule(),
  parentId: createChoiceRule({ isOptional: true }),
});

/** Open it with a department to edit, or with the `{parentId, parentName}` of a new one. */
export function DepartmentSheet({ sheet }) {
  const { t } = useTranslation('organisation');
  const { id, name = '', parentId = null, parentName } = sheet.value ?? {};
  const save = useSaveDepartment({ successMessage: t('departments.saved') });
  return (
    <FormSheet
      sheet={sheet}
      title={t(id ? 'departments.edit' : 'departments.add')}
      schema={schema}
      defaultValues={{ name, parentId }}
      write={save}
      toVariables={(values) => ({ id, ...values })}
    >
      <TextField name="name" label={t('name')} autoCapitalize="words" />
      <DepartmentField
        name="parentId"
        label={t('parent')}
        placeholder={t('topLevel')}
        initialRecords={toInitialRecords(parentId, parentName)}
      />
    </FormSheet>
  );
}
