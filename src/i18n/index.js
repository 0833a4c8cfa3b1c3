// Hermes has no Intl.PluralRules, which i18next needs to choose a plural form.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { findBestLanguageTag } from 'react-native-localize';
import en from './locales/en.json';
import zh from './locales/zh.json';

/** Each language's name in that language. */
export const LANGUAGE_NAMES = { en: 'English', zh: '中文' };
export const LANGUAGES = Object.keys(LANGUAGE_NAMES);

export function findPhoneLanguage() {
  return findBestLanguageTag(LANGUAGES)?.languageTag ?? 'en';
}

export const i18n = createInstance().use(initReactI18next);

i18n.init({
  resources: { en: { common: en }, zh: { common: zh } },
  lng: findPhoneLanguage(),
  fallbackLng: 'en',
  ns: ['common'],
  defaultNS: 'common',
  fallbackNS: 'common',
  initAsync: false,
  interpolation: { escapeValue: false },
});

/** Adds a feature's `{en, zh}` strings under `namespace`. */
export function registerLocales(namespace, locales) {
  LANGUAGES.forEach((language) => i18n.addResourceBundle(language, namespace, locales[language]));
}

/** Every registered namespace, `common` first. */
export const listNamespaces = () => Object.keys(i18n.getDataByLanguage('en'));
