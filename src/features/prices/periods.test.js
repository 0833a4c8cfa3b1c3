import { getPeriodEnd } from './periods';

it.each([
  ['2027-01-01', 12, '2027-12-31'],
  ['2028-02-01', 1, '2028-02-29'],
  ['2027-11-15', 3, '2028-02-14'],
])('ends a period from %s of %i months on %s', (startDate, monthCount, expected) => {
  expect(getPeriodEnd(startDate, monthCount)).toBe(expected);
});
