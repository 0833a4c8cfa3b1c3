import openapi from '../../../server/openapi.json';
import { getModuleKey, ICONS_BY_MODULE } from './grants';
import en from './locales/en.json';

const PERMISSIONS = openapi.components.schemas.Permission.enum;

it("has a label for each of the server's permissions", () => {
  const translatedPermissions = Object.entries(en.permissions).flatMap(([moduleKey, labels]) =>
    Object.keys(labels).map((action) => `${moduleKey}.${action}`),
  );

  expect(new Set(translatedPermissions)).toEqual(new Set(PERMISSIONS));
});

it("has an icon for each of the server's modules", () => {
  expect(new Set(Object.keys(ICONS_BY_MODULE))).toEqual(new Set(PERMISSIONS.map(getModuleKey)));
});
