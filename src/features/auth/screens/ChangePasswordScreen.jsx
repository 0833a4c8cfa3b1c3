import { useTranslation } from 'react-i18next';
import * as yup from 'yup';
import { Callout, Card, FormScreen, PasswordField, useValidatedForm } from '../../../design-system';
import { useCurrentUser } from '../../../hooks';
import { useSessionStore } from '../../../stores/session';
import { createPasswordRule, createRuleMessage } from '../../../utils';
import { useChangePassword, useSignOut } from '../hooks';

const schema = yup.object({
  currentPassword: createPasswordRule({ min: 1 }),
  newPassword: createPasswordRule(),
  repeatedPassword: yup
    .string()
    .oneOf([yup.ref('newPassword')], createRuleMessage('passwordMismatch')),
});

/** Opened from Me, or forced as the only screen while the password is temporary. */
export function ChangePasswordScreen({ navigation }) {
  const { t } = useTranslation('auth');
  const isForced = useCurrentUser().mustChangePassword;
  const signOut = useSignOut();
  const knownPassword = useSessionStore((state) => (isForced ? state.temporaryPassword : null));
  const form = useValidatedForm(schema, {
    currentPassword: knownPassword ?? '',
    newPassword: '',
    repeatedPassword: '',
  });
  const changePassword = useChangePassword({
    successMessage: t('passwordChanged'),
    onSuccess: isForced ? undefined : () => navigation.goBack(),
  });

  return (
    <FormScreen
      title={t(isForced ? 'choosePassword' : 'changePassword')}
      actions={[isForced && { icon: 'logout', label: t('signOut'), onPress: signOut }]}
      form={form}
      write={changePassword}
      toVariables={({ currentPassword, newPassword }) => ({ currentPassword, newPassword })}
      submitLabel={t('savePassword')}
    >
      <Callout
        tone="primary"
        icon="shield-key-outline"
        message={t(isForced ? 'temporaryPasswordNotice' : 'otherSessionsNotice')}
      />
      <Card gap="lg">
        {!knownPassword && (
          <PasswordField
            name="currentPassword"
            label={t(isForced ? 'temporaryPassword' : 'currentPassword')}
          />
        )}
        <PasswordField name="newPassword" label={t('newPassword')} hint={t('passwordHint')} isNew />
        <PasswordField name="repeatedPassword" label={t('repeatPassword')} isNew />
      </Card>
    </FormScreen>
  );
}
