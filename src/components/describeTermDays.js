import { i18n } from '../i18n';

/** '45-day terms' or 'Due on invoice'. */
export const describeTermDays = (termDays) =>
  termDays > 0 ? i18n.t('dayTerms', { count: termDays }) : i18n.t('dueOnInvoice');
