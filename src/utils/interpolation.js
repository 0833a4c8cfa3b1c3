import { i18n } from '../i18n';
import { formatDate, formatMonth } from './dates';
import { formatMoney, groupDigits } from './money';

// These let a string format its own values, as in "{{amount, money}} is due {{dueDate, date}}".
const FORMATTERS = {
  money: formatMoney,
  date: formatDate,
  month: formatMonth,
  digits: groupDigits,
};

Object.entries(FORMATTERS).forEach(([name, formatValue]) =>
  i18n.services.formatter.add(name, (value) => formatValue(value)),
);
