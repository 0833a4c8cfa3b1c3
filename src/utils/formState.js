import { describeFieldError } from './errorMessages';

const fieldsByControl = new WeakMap();

/**
 * The mounted fields of a form, in mount order: a Map of `{isTextInput, getNames}` entries. A single
 * field has one name, and a virtualised list has the names of all its lines.
 */
export function getMountedFields(control) {
  if (!fieldsByControl.has(control)) {
    fieldsByControl.set(control, new Map());
  }
  return fieldsByControl.get(control);
}

/** Finds the mounted field that shows the error at `path`: 'roleIds' shows that of 'roleIds.0'. */
export function findMountedField(control, path) {
  const parentPath = path.split('.').slice(0, -1).join('.');
  const fields = [...getMountedFields(control).values()];
  if (fields.some((field) => field.getNames().includes(path))) {
    return path;
  }
  return parentPath ? findMountedField(control, parentPath) : undefined;
}

/** Puts the server's `fieldErrors` beside their fields. Returns whether all of them are shown. */
export function applyFieldErrors(form, fieldErrors) {
  if (!form) {
    return false;
  }
  const names = Object.entries(fieldErrors).map(([path, fieldError], index) => {
    const name = findMountedField(form.control, path);
    if (name) {
      const error = { type: 'server', message: describeFieldError(fieldError) };
      form.setError(name, error, { shouldFocus: index === 0 });
    }
    return name;
  });
  return names.length > 0 && names.every(Boolean);
}

/** Sets the field `name` as if the user had: the form becomes dirty and the field is validated. */
export function changeFieldValue(form, name, value) {
  form.setValue(name, value, { shouldDirty: true, shouldValidate: true });
}

/** Makes the current values the defaults, so that leaving the form no longer asks first. */
export function markFormSaved(form) {
  form?.reset(form.getValues(), { keepValues: true });
}
