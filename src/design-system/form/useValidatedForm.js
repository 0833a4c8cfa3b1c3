import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { showErrorToast } from '../../utils';
import { findMountedField } from '../../utils/formState';

/**
 * A react-hook-form form checked by a yup `schema`. Fields hold what was typed; the submit handler
 * receives the schema's output. `options` go to `useForm`.
 */
export function useValidatedForm(schema, defaultValues, options) {
  return useForm({ resolver: yupResolver(schema), defaultValues, ...options });
}

/** Flattens react-hook-form's nested `errors` to `{path, message}` entries. */
function listErrors(errors, parentPath) {
  return Object.entries(errors).flatMap(([key, error]) => {
    const path = parentPath ? `${parentPath}.${key}` : key;
    if (!error) {
      return [];
    }
    return typeof error.message === 'string'
      ? [{ path, message: error.message }]
      : listErrors(error, path);
  });
}

/**
 * Returns a handler that validates `form` and sends `toVariables(values)` through `write`.
 * An error that no mounted field can show goes to a toast.
 */
export function createSubmitHandler({ form, write, toVariables = (values) => values, onSuccess }) {
  function reportHiddenError(errors) {
    const hiddenError = listErrors(errors).find(
      ({ path }) => !findMountedField(form.control, path),
    );
    if (hiddenError) {
      showErrorToast(hiddenError.message);
    }
  }

  return form.handleSubmit(
    (values) => write.send(toVariables(values), { form, onSuccess }),
    reportHiddenError,
  );
}
