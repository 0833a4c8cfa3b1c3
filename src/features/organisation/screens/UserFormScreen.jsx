import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CredentialsScreen } from '../../../components/CredentialsScreen';
import { FormLoader, FormScreen, useValidatedForm } from '../../../design-system';
import { UserFields } from '../components/UserFields';
import { useSaveUser, useUserQuery } from '../hooks';
import { createUserSchema, toNewUserBody, toUserPatch, toUserValues } from '../userForm';

/** With a `dealer`, the form starts as that dealer's contact person. */
function NewUserForm({ dealer, onDone }) {
  const { t } = useTranslation('organisation');
  const [userWithPassword, setUserWithPassword] = useState(null);
  const dealerUser = dealer && { name: dealer.contactName, side: 'dealer', dealerId: dealer.id };
  const form = useValidatedForm(createUserSchema(), toUserValues(dealerUser));
  const save = useSaveUser({ onSuccess: setUserWithPassword });
  const { setValue } = form;
  const side = form.watch('side');

  // A role that was chosen for one side does not carry over to another.
  useEffect(() => setValue('roleIds', []), [side, setValue]);

  if (userWithPassword) {
    return <CredentialsScreen user={userWithPassword} onDone={onDone} />;
  }
  return (
    <FormScreen
      title={t('users.add')}
      form={form}
      write={save}
      toVariables={toNewUserBody}
      submitLabel={t('actions.save')}
    >
      <UserFields dealer={dealer} />
    </FormScreen>
  );
}

function EditUserForm({ user, onDone }) {
  const { t } = useTranslation('organisation');
  const [defaults] = useState(toUserValues(user));
  const form = useValidatedForm(createUserSchema(user), defaults);
  const save = useSaveUser({ successMessage: t('users.saved'), onSuccess: onDone });
  return (
    <FormScreen
      title={t('users.edit')}
      subtitle={user.account}
      form={form}
      write={save}
      toVariables={(values) => ({ id: user.id, ...toUserPatch(values, defaults) })}
      submitLabel={t('actions.save')}
    >
      <UserFields user={user} />
    </FormScreen>
  );
}

export function UserFormScreen({ route, navigation }) {
  const { t } = useTranslation('organisation');
  const query = useUserQuery(route.params.id);
  const goBack = () => navigation.goBack();
  return (
    <FormLoader title={t('users.edit')} queries={[query]}>
      {(user) =>
        user ? (
          <EditUserForm user={user} onDone={goBack} />
        ) : (
          <NewUserForm dealer={route.params.dealer} onDone={goBack} />
        )
      }
    </FormLoader>
  );
}
