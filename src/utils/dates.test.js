import { i18n } from '../i18n';
import { formatDate, formatDateTime, formatRelativeTime, getToday, shiftMonth } from './dates';

// 00:30 on 1 February in Shanghai.
const NOW = new Date('2027-01-31T16:30:00Z');

beforeEach(async () => {
  await i18n.changeLanguage('en');
  jest.useFakeTimers({ now: NOW });
});

afterEach(() => jest.useRealTimers());

it('takes today from the business time zone', () => {
  expect(getToday()).toBe('2027-02-01');
});

it('shows an instant in the business time zone', () => {
  expect(formatDateTime('2027-01-31T16:05:00Z')).toBe('Today 00:05');
});

it('does not shift a date that has no time', () => {
  expect(formatDate('2027-03-01')).toBe('1 Mar 2027');
});

it('writes a date in Chinese', async () => {
  await i18n.changeLanguage('zh');

  expect(formatDate('2027-03-01')).toBe('2027年3月1日');
});

it('shifts a month across a year', () => {
  expect(shiftMonth('2027-01', -1)).toBe('2026-12');
});

it.each([
  ['2027-01-31T16:31:00Z', 'Just now'],
  ['2027-01-31T16:25:00Z', '5 min ago'],
  ['2027-01-31T13:00:00Z', 'Yesterday'],
  ['2027-01-30T02:00:00Z', '2 days ago'],
  ['2026-12-22T02:00:00Z', '22 Dec 2026'],
])('describes %s as %s', (instant, expected) => {
  expect(formatRelativeTime(instant)).toBe(expected);
});
