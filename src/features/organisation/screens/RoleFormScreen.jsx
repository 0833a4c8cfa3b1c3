import { useTranslation } from 'react-i18next';
import * as yup from 'yup';
import {
  Callout,
  Card,
  ConfirmSheet,
  FormLoader,
  FormScreen,
  ListRow,
  TextField,
  useSheet,
  useValidatedForm,
} from '../../../design-system';
import { useRouteLink } from '../../../hooks';
import { Route } from '../../../routes';
import { createListRule, createTextRule } from '../../../utils';
import { PermissionChecklist } from '../components/PermissionChecklist';
import { RolePresets } from '../components/RolePresets';
import { useDeleteRole, usePermissionCatalogQuery, useRoleQuery, useSaveRole } from '../hooks';

const schema = yup.object({
  name: createTextRule(),
  permissions: createListRule({ min: 0, max: 100 }),
});

function RoleHolders({ role: { id, name, userCount } }) {
  const { t } = useTranslation('organisation');
  const linkTo = useRouteLink();
  return (
    <Card isDivided>
      <ListRow
        icon="account-multiple-outline"
        tone="info"
        title={t('roles.holders', { count: userCount })}
        subtitle={t('roles.holdersHint')}
        onPress={linkTo(Route.UserList, { role: { id, name } })}
      />
    </Card>
  );
}

function RoleForm({ title, role, catalog, onDone }) {
  const { t } = useTranslation('organisation');
  const { id, name = '', permissions = [], allowedActions = ['edit'] } = role ?? {};
  const isReadOnly = !allowedActions.includes('edit');
  const form = useValidatedForm(schema, { name, permissions });
  const deleteSheet = useSheet();
  const save = useSaveRole({ successMessage: t('roles.saved'), onSuccess: onDone });
  const remove = useDeleteRole({
    successMessage: t('roles.deleted'),
    onSuccess: () => {
      // Unsaved edits of a deleted role are not worth a question.
      form.reset();
      onDone();
    },
  });
  const deleteAction = {
    icon: 'trash-can-outline',
    label: t('roles.delete'),
    onPress: deleteSheet.open,
  };

  return (
    <FormScreen
      title={title}
      actions={[allowedActions.includes('delete') && deleteAction]}
      form={form}
      write={save}
      toVariables={(values) => ({ id, ...values })}
      submitLabel={t('actions.save')}
      isSubmitDisabled={isReadOnly}
    >
      {isReadOnly && <Callout icon="lock-outline" message={t('roles.readOnly')} />}
      <Card gap="lg">
        <TextField name="name" label={t('name')} isDisabled={isReadOnly} />
        {!isReadOnly && <RolePresets presets={catalog.presets} />}
      </Card>
      {role?.userCount > 0 && <RoleHolders role={role} />}
      <PermissionChecklist modules={catalog.modules} isReadOnly={isReadOnly} />
      <ConfirmSheet
        sheet={deleteSheet}
        title={t('roles.deleteTitle', { name })}
        message={t('roles.deleteMessage')}
        confirmLabel={t('actions.delete')}
        write={remove}
        variables={id}
        isDestructive
      />
    </FormScreen>
  );
}

export function RoleFormScreen({ route, navigation }) {
  const { t } = useTranslation('organisation');
  const { id } = route.params;
  const title = t(id ? 'roles.edit' : 'roles.add');
  const queries = [useRoleQuery(id), usePermissionCatalogQuery()];
  return (
    <FormLoader title={title} queries={queries}>
      {(role, catalog) => (
        <RoleForm title={title} role={role} catalog={catalog} onDone={() => navigation.goBack()} />
      )}
    </FormLoader>
  );
}
