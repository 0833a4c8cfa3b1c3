import * as yup from 'yup';
import { describeFieldError } from './errorMessages';
import { compareMoney } from './money';
import {
  isBlank,
  parseIntegerInput,
  parseMobileInput,
  parseMoneyInput,
  parseTaxIdInput,
} from './typedInput';

export const MAX_QUANTITY = 999_999;
const MAX_MONEY = '9999999999.99';

/** A yup message that is worded from `code` when validation runs, in the language of that moment. */
export const createRuleMessage = (code, params) => () => describeFieldError({ code, params });

function applyPresence(schema, isOptional) {
  return isOptional
    ? schema.nullable().default(null)
    : schema.required(createRuleMessage('required'));
}

/** A rule whose output is the parsed value of typed text, or null when the text is blank. */
function createParsedRule({ parse, isOptional, findRangeError = () => undefined }) {
  const schema = yup
    .mixed()
    .transform((text) => (isBlank(text) ? null : (parse(text).value ?? text)))
    .test('typedInput', (input, context) => {
      if (isBlank(input)) {
        return true;
      }
      const { value, errorCode } = parse(input);
      const error = errorCode ? { code: errorCode } : findRangeError(value);
      return error ? context.createError({ message: () => describeFieldError(error) }) : true;
    });
  return applyPresence(schema, isOptional);
}

function createRangeCheck(min, max, compare) {
  return (value) => {
    if (compare(value, min) < 0) {
      return { code: 'tooSmall', params: { min } };
    }
    return compare(value, max) > 0 ? { code: 'tooLarge', params: { max } } : undefined;
  };
}

const createMinLengthTest = (min) => ({
  name: 'min',
  message: createRuleMessage('tooShort', { min }),
  test: (text) => !text || text.length >= min,
});

/** Trimmed text. A blank optional text gives ''. */
export function createTextRule({ min = 1, max = 100, isOptional = false } = {}) {
  const schema = yup
    .string()
    .ensure()
    .trim()
    .max(max, createRuleMessage('tooLong', { max }))
    .test(createMinLengthTest(min));
  return isOptional ? schema : schema.required(createRuleMessage('required'));
}

/** The reason or comment that goes with a request or a decision. */
export const createReasonRule = (options) => createTextRule({ min: 2, max: 500, ...options });

/** An optional remark of any length up to that of a reason. */
export const createNoteRule = () => createReasonRule({ min: 1, isOptional: true });

/** Gives a string with 2 decimals. `min` and `max` are decimal strings. */
export function createMoneyRule({ min = '0.01', max = MAX_MONEY, isOptional } = {}) {
  const findRangeError = createRangeCheck(min, max, compareMoney);
  return createParsedRule({ parse: parseMoneyInput, isOptional, findRangeError });
}

/** Gives a number. The default range is that of a quantity. */
export function createIntegerRule({ min = 1, max = MAX_QUANTITY, isOptional } = {}) {
  const findRangeError = createRangeCheck(min, max, (left, right) => left - right);
  return createParsedRule({ parse: parseIntegerInput, isOptional, findRangeError });
}

export const createMobileRule = ({ isOptional } = {}) =>
  createParsedRule({ parse: parseMobileInput, isOptional });

export const createTaxIdRule = ({ isOptional } = {}) =>
  createParsedRule({ parse: parseTaxIdInput, isOptional });

/** One chosen value: a record's id, an option or a date. A blank optional choice gives null. */
export function createChoiceRule({ isOptional } = {}) {
  const schema = yup.mixed().transform((value) => (value === '' ? null : value));
  return applyPresence(schema, isOptional);
}

/** Several chosen values. Use `.of(schema)` for rows. */
export function createListRule({ min = 1, max = 200 } = {}) {
  return yup
    .array()
    .ensure()
    .min(min, createRuleMessage('tooFew', { min }))
    .max(max, createRuleMessage('tooMany', { max }));
}

/** A password, which is never trimmed or normalized. */
export function createPasswordRule({ min = 8, max = 128 } = {}) {
  return yup
    .string()
    .required(createRuleMessage('required'))
    .max(max, createRuleMessage('tooLong', { max }))
    .test(createMinLengthTest(min));
}
