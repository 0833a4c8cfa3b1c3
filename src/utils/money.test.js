import { i18n } from '../i18n';
import { compareMoney, formatCompactMoney, formatMoney, formatWholeMoney } from './money';

it.each([
  ['99999999.99', '¥99,999,999.99'],
  ['90071992547409.93', '¥90,071,992,547,409.93'],
  ['-0.05', '−¥0.05'],
  ['12.5', '¥12.50'],
  [null, '—'],
])('formats %j exactly as %s', (amount, expected) => {
  expect(formatMoney(amount)).toBe(expected);
});

it('marks a positive amount when it is signed', () => {
  expect(formatMoney('8400.00', { isSigned: true })).toBe('+¥8,400.00');
});

it('rounds whole yuan half up', () => {
  expect(formatWholeMoney('1284599.50')).toBe('¥1,284,600');
});

it.each([
  ['en', '86900.00', '¥86,900'],
  ['en', '3420000.00', '¥3.42M'],
  ['en', '100000000.00', '¥100M'],
  ['en', '999999999.00', '¥1B'],
  ['zh', '3420000.00', '¥342万'],
  ['zh', '-250000000.00', '−¥2.5亿'],
])('abbreviates in %s %s to %s', async (language, amount, expected) => {
  await i18n.changeLanguage(language);

  expect(formatCompactMoney(amount)).toBe(expected);
});

it('compares amounts by value, not as text', () => {
  expect(compareMoney('9.99', '10')).toBe(-1);
});
