import { i18n } from '../i18n';
import { joinNames } from './text';

it.each([
  ['en', 'Sales, Finance'],
  ['zh', 'Sales、Finance'],
])('joins names in %s as %s', async (language, expected) => {
  await i18n.changeLanguage(language);

  expect(joinNames(['Sales', 'Finance'])).toBe(expected);
});
