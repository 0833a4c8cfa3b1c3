import en from './locales/en.json';
import zh from './locales/zh.json';

export const locales = { en, zh };

export const screens = {};
