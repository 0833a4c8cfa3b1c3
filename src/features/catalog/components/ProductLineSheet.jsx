import { useTranslation } from 'react-i18next';
import * as yup from 'yup';
import { FormSheet, TextField } from '../../../design-system';
import { createTextRule } from '../../../utils';
import { useSaveProductLine } from '../hooks';

const schema = yup.object({ name: createTextRule() });

/** Adds a product line, or renames the one in `sheet.value`. */
export function ProductLineSheet({ sheet, onSaved }) {
  const { t } = useTranslation('catalog');
  const line = sheet.value;
  const save = useSaveProductLine({ successMessage: t('lineSaved'), onSuccess: onSaved });
  return (
    <FormSheet
      sheet={sheet}
      title={t(line ? 'renameLine' : 'addLine')}
      schema={schema}
      defaultValues={{ name: line?.name ?? '' }}
      write={save}
      toVariables={({ name }) => ({ id: line?.id, name })}
    >
      <TextField name="name" label={t('lineName')} placeholder={t('lineNameHint')} />
    </FormSheet>
  );
}
