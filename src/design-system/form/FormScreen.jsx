import { FormProvider, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../api';
import { Text } from '../basics/Text';
import { Button } from '../controls/Button';
import { ActionBar } from '../screen/ActionBar';
import { Banner } from '../screen/Banner';
import { Screen, ScrollBody } from '../screen/Screen';
import { LeaveGuard } from './LeaveGuard';
import { createSubmitHandler } from './useValidatedForm';

export function OfflineFormBanner() {
  const { t } = useTranslation();
  return useIsOnline() ? null : (
    <Banner icon="wifi-off" title={t('states.offline')} message={t('states.offlineForm')} />
  );
}

/** Goes above a form's Submit, because a field in error may be scrolled out of view. */
export function ErrorHint() {
  const { t } = useTranslation();
  const { errors } = useFormState();
  return Object.keys(errors).length > 0 ? (
    <Text variant="captionStrong" tone="error" align="center">
      {t('form.checkFields')}
    </Text>
  ) : null;
}

/**
 * The screen of every form. Submit validates `form` and sends `toVariables(values)` through `write`.
 * Other props go to the Header.
 *
 * @param {object} props
 * @param {object} [props.summary] an element above Submit, such as a total
 * @param {object} [props.secondaryAction] a Button beside Submit
 * @param {boolean} [props.hasOwnScroll] `children` scroll themselves, as a long list of lines does
 */
export function FormScreen({
  form,
  write,
  toVariables,
  submitLabel,
  isSubmitDisabled,
  summary,
  secondaryAction,
  hasOwnScroll,
  children,
  ...headerProps
}) {
  const { t } = useTranslation();
  const footer = (
    <ActionBar
      summary={
        <>
          <ErrorHint />
          {summary}
        </>
      }
    >
      {secondaryAction}
      <Button
        label={submitLabel ?? t('actions.submit')}
        write={write}
        isDisabled={isSubmitDisabled}
        onPress={createSubmitHandler({ form, write, toVariables })}
        grow={2}
      />
    </ActionBar>
  );

  return (
    <FormProvider {...form}>
      <Screen footer={footer} {...headerProps}>
        {hasOwnScroll ? (
          children
        ) : (
          <ScrollBody>
            <OfflineFormBanner />
            {children}
          </ScrollBody>
        )}
      </Screen>
      <LeaveGuard form={form} write={write} />
    </FormProvider>
  );
}
