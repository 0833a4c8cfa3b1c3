import { i18n, listNamespaces } from '../i18n';
import './interpolation';

function translateFirst(keys, params) {
  return i18n.t(keys, { ns: listNamespaces(), count: params?.count, replace: params });
}

/** Formats an API error for the user, from its `code` and `params`. */
export function describeError({ code, params }) {
  return translateFirst([`errors.${code}`, `fieldErrors.${code}`, 'errors.internalError'], params);
}

/** Formats the error of one field, from the server or from a form's schema. */
export function describeFieldError({ code, params }) {
  return translateFirst([`fieldErrors.${code}`, `errors.${code}`, 'fieldErrors.invalid'], params);
}
