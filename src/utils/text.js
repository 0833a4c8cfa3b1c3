import { i18n } from '../i18n';

const CHINESE_CHARACTER = /[\u3400-\u9fff]/;

/** Joins the parts that are present: 'Shanghai · Liu Fang'. */
export const joinParts = (...parts) => parts.filter(Boolean).join(' · ');

/** Joins names as the current language lists them: 'Sales, Finance' or '销售、财务'. */
export const joinNames = (names) => names.join(i18n.t('listSeparator'));

/** 'Chen Wei' gives 'CW'. A Chinese name gives its first two characters. */
export function getInitials(name) {
  const words = name.trim().split(/\s+/);
  if (CHINESE_CHARACTER.test(words[0])) {
    return Array.from(words[0]).slice(0, 2).join('');
  }
  return words
    .slice(0, 2)
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

const MAX_SHOWN_COUNT = 99;

/** For a count that the server stops at 100. */
export const formatCappedCount = (count) =>
  count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count;
