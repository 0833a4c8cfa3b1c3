import { useTranslation } from 'react-i18next';
import * as yup from 'yup';
import { Card, FormScreen, MobileField, TextField, useValidatedForm } from '../../../design-system';
import { useCurrentUser } from '../../../hooks';
import { createMobileRule, createTextRule } from '../../../utils';
import { useUpdateProfile } from '../../auth';

const schema = yup.object({ name: createTextRule(), mobile: createMobileRule() });

export function EditProfileScreen({ navigation }) {
  const { t } = useTranslation('me');
  const user = useCurrentUser();
  const form = useValidatedForm(schema, { name: user.name, mobile: user.mobile });
  const updateProfile = useUpdateProfile({
    successMessage: t('profileSaved'),
    onSuccess: () => navigation.goBack(),
  });

  return (
    <FormScreen
      title={t('editProfile')}
      form={form}
      write={updateProfile}
      submitLabel={t('actions.save')}
    >
      <Card gap="lg">
        <TextField name="name" label={t('name')} icon="account-outline" autoComplete="name" />
        <MobileField
          name="mobile"
          label={t('mobile')}
          hint={t('mobileHint', { account: user.account })}
          autoComplete="tel"
        />
      </Card>
    </FormScreen>
  );
}
