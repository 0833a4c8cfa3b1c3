import { useEffect, useId, useLayoutEffect, useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useLatestRef } from '../../hooks';
import { getMountedFields } from '../../utils/formState';

/** Records that the errors of `names` have a place on screen, so that they do not go to a toast. */
export function useMountedFields(names, { isTextInput = false } = {}) {
  const { control } = useFormContext();
  const id = useId();
  const namesRef = useLatestRef(names);
  useLayoutEffect(() => {
    const fields = getMountedFields(control);
    fields.set(id, { isTextInput, getNames: () => namesRef.current });
    return () => fields.delete(id);
  }, [control, id, isTextInput, namesRef]);
}

/** The first message in a field's error, which for a list can be that of one of its items. */
export function getErrorMessage(error) {
  const itemError = Array.isArray(error) ? error.find(Boolean) : undefined;
  return error?.message ?? error?.root?.message ?? itemError?.message;
}

/** Binds a control to `name` in the enclosing form: `{value, onChange, onBlur, ref, error}`. */
export function useField(name, { isTextInput } = {}) {
  const { field, fieldState } = useController({ name });
  useMountedFields([name], { isTextInput });
  return { ...field, error: getErrorMessage(fieldState.error) };
}

function findNextTextInput(control, name) {
  const textInputs = [...getMountedFields(control).values()].filter((field) => field.isTextInput);
  // A mounted line of a FormList is registered twice, and the list's entry comes first.
  const names = [...new Set(textInputs.flatMap((field) => field.getNames()))];
  return names[names.indexOf(name) + 1];
}

/** The TextInput props that make the return key move on to the form's next text input. */
export function useNextFieldProps(name) {
  const { t } = useTranslation();
  const { control, setFocus } = useFormContext();
  const [hasNextField, setHasNextField] = useState(null);
  useEffect(() => setHasNextField(Boolean(findNextTextInput(control, name))), [control, name]);

  function focusNextField() {
    const nextName = findNextTextInput(control, name);
    if (nextName) {
      setFocus(nextName);
    }
  }

  // iOS adds a return button to a number pad and never relabels it, so wait for the right label.
  if (hasNextField === null) {
    return {};
  }
  return hasNextField
    ? {
        returnKeyType: 'next',
        inputAccessoryViewButtonLabel: t('actions.next'),
        submitBehavior: 'submit',
        onSubmitEditing: focusNextField,
      }
    : { returnKeyType: 'done', inputAccessoryViewButtonLabel: t('actions.done') };
}
