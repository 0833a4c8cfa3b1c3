import { getTextbox } from '../../support';

/** Resolves to the first row of the list at `path` that `isMatch` accepts. */
export async function findRow(api, path, isMatch = () => true) {
  const row = (await api.get(path)).items.find(isMatch);
  if (!row) {
    throw new Error(`The sample data has no matching row at path=${path}`);
  }
  return row;
}

/** Route params with the id of the first row at `path`, under `key`. */
export function findParams(path, key = 'id', otherParams = {}) {
  return async (api) => ({ [key]: (await findRow(api, path)).id, ...otherParams });
}

/** A step that presses the topmost control whose name is, or matches, `name`. */
export function pressControl(name, role = 'button') {
  return (page) => page.getByRole(role, { name, exact: true }).last().click();
}

export const fillTextbox = (name, text) => (page) => getTextbox(page, name).fill(text);

export const openMenu = pressControl('More actions');

/** An `intercept` that answers the requests matching `url` in place of the server. */
export function answerWith(url, status, json) {
  return (page) => page.route(url, (route) => route.fulfill({ status, json }));
}

/** Gives each of `screens` the properties in `defaults` that it does not set. */
export function groupScreens(defaults, screens) {
  return screens.map((screen) => ({ ...defaults, ...screen }));
}
