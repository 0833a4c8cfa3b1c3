import { registerLocales } from '../i18n';
import { describeError, describeFieldError } from './errorMessages';

it("describes a code from a feature's errors, formatting its params", () => {
  const en = { errors: { totalChanged: 'The total is now {{total, money}}.' } };
  registerLocales('sample', { en, zh: {} });

  const message = describeError({ code: 'totalChanged', params: { total: '1200.50' } });

  expect(message).toBe('The total is now ¥1,200.50.');
});

it('never shows an unknown code', () => {
  expect(describeError({ code: 'addedByANewerServer' })).toBe('Something went wrong on our side.');
});

it('describes a shared code as a field error beside a field', () => {
  expect(describeFieldError({ code: 'duplicate' })).toBe('This is already in use.');
});
