import { useEffect } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as yup from 'yup';
import {
  Button,
  Callout,
  CodeField,
  createSubmitHandler,
  OfflineFormBanner,
  PasswordField,
  Stack,
  Text,
  useValidatedForm,
} from '../../../design-system';
import { createPasswordRule, createTextRule, describeError } from '../../../utils';
import { useSignIn } from '../hooks';

const schema = yup.object({
  account: createTextRule({ max: 64 }),
  password: createPasswordRule({ min: 1 }),
});

// A refused sign-in is shown in the form. Retrying it unchanged, from a toast, would not help.
const isRefusedSignIn = (error) => [401, 429].includes(error?.status);

/** `expiredUser` is the user whose session has just ended, if any. */
export function SignInForm({ expiredUser }) {
  const { t, i18n } = useTranslation('auth');
  const form = useValidatedForm(schema, { account: expiredUser?.account ?? '', password: '' });
  const signIn = useSignIn({ onError: isRefusedSignIn });
  const submit = createSubmitHandler({ form, write: signIn });
  const { getFieldState, trigger } = form;

  // An error holds its translated text, and the language switch is on this screen.
  useEffect(() => {
    const invalidNames = Object.keys(schema.fields).filter((name) => getFieldState(name).invalid);
    if (invalidNames.length > 0) {
      trigger(invalidNames);
    }
  }, [i18n.language, getFieldState, trigger]);

  return (
    <FormProvider {...form}>
      <Stack gap="lg">
        <Text variant="subtitle" role="heading">
          {t('signIn')}
        </Text>
        <OfflineFormBanner />
        {expiredUser && <Callout icon="timer-sand-complete" message={t('sessionExpired')} />}
        <CodeField
          name="account"
          label={t('account')}
          icon="account-outline"
          autoComplete="username"
        />
        <PasswordField
          name="password"
          label={t('password')}
          returnKeyType="go"
          onSubmitEditing={submit}
        />
        {isRefusedSignIn(signIn.error) && (
          <Stack role="alert">
            <Callout tone="error" message={describeError(signIn.error)} />
          </Stack>
        )}
        <Button label={t('signIn')} write={signIn} onPress={submit} />
      </Stack>
    </FormProvider>
  );
}
