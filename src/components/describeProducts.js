import { i18n } from '../i18n';

/** Sums up a record's lines: 'Servo drive 750 W and 2 more'. */
export function describeProducts({ firstProductName, lineCount }) {
  return lineCount > 1
    ? i18n.t('productAndMore', { name: firstProductName, count: lineCount - 1, lineCount })
    : firstProductName;
}
