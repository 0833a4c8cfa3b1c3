import { useEffect, useMemo } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as yup from 'yup';
import { resetFormKey } from '../../api/idempotencyKeys';
import { useLatestRef } from '../../hooks';
import { createReasonRule } from '../../utils';
import { Button } from '../controls/Button';
import { Sheet } from '../sheets/Sheet';
import { OfflineFormBanner } from './FormScreen';
import { MultilineField } from './TextFields';
import { createSubmitHandler, useValidatedForm } from './useValidatedForm';

/**
 * A short form in a sheet; `children` are its fields. It sends `toVariables(values)` through `write`
 * and closes on success. What was typed survives closing, until `sheet.value` or the defaults change.
 */
export function FormSheet({
  sheet,
  schema,
  defaultValues,
  write,
  toVariables,
  submitLabel,
  isDestructive,
  children,
  ...sheetProps
}) {
  const { t } = useTranslation();
  const form = useValidatedForm(schema, defaultValues);
  const defaultValuesRef = useLatestRef(defaultValues);
  const subject = JSON.stringify([sheet.value, defaultValues]);
  const { control, reset } = form;

  useEffect(() => {
    reset(defaultValuesRef.current);
    resetFormKey(control);
  }, [subject, control, reset, defaultValuesRef]);

  function closeAndReset() {
    sheet.close();
    reset(defaultValuesRef.current);
  }

  return (
    <Sheet sheet={sheet} {...sheetProps}>
      <FormProvider {...form}>
        <OfflineFormBanner />
        {children}
        <Button
          label={submitLabel ?? t('actions.save')}
          variant={isDestructive ? 'destructive' : 'primary'}
          write={write}
          onPress={createSubmitHandler({ form, write, toVariables, onSuccess: closeAndReset })}
        />
      </FormProvider>
    </Sheet>
  );
}

/**
 * A FormSheet with one text of at least 2 characters. `name` is its key in the request body, so
 * `toVariables` receives `{reason}` by default. `children` go above the field.
 */
export function ReasonSheet({
  name = 'reason',
  label,
  placeholder,
  isOptional,
  children,
  ...props
}) {
  const { t } = useTranslation();
  const schema = useMemo(
    () => yup.object({ [name]: createReasonRule({ isOptional }) }),
    [name, isOptional],
  );
  return (
    <FormSheet schema={schema} defaultValues={{ [name]: '' }} {...props}>
      {children}
      <MultilineField
        name={name}
        label={label ?? t('form.reason')}
        placeholder={placeholder}
        isOptional={isOptional}
      />
    </FormSheet>
  );
}
