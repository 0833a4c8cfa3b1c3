import commonEn from '../i18n/locales/en.json';
import commonZh from '../i18n/locales/zh.json';
import { Route } from '../routes';
import { features } from './features';

function listKeys(strings, prefix = '') {
  const keys = Object.entries(strings).flatMap(([key, value]) =>
    typeof value === 'string'
      ? prefix + key.replace(/_(zero|one|other)$/, '')
      : listKeys(value, `${prefix}${key}.`),
  );
  return [...new Set(keys)].sort();
}

const localeEntries = [
  ['common', { en: commonEn, zh: commonZh }],
  ...Object.entries(features).map(([name, feature]) => [name, feature.locales]),
];

it.each(localeEntries)('has the same %s strings in English and Chinese', (_, { en, zh }) => {
  expect(listKeys(zh)).toEqual(listKeys(en));
});

it('registers each screen once, under a declared route', () => {
  const names = Object.values(features).flatMap((feature) => Object.keys(feature.screens));

  expect(names.sort()).toEqual(
    Object.values(Route)
      .filter((name) => names.includes(name))
      .sort(),
  );
});
