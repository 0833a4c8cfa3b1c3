import {
  parseIntegerInput,
  parseMobileInput,
  parseMoneyInput,
  parseTaxIdInput,
} from './typedInput';

it.each([
  ['１２。５', '12.50'],
  ['1,200.50', '1200.50'],
  ['¥ 80', '80.00'],
  ['￥80元', '80.00'],
  ['\u200b.5', '0.50'],
  ['007', '7.00'],
  ['−¥1,000', '-1000.00'],
  ['-0', '0.00'],
  ['9999999999.99', '9999999999.99'],
])('reads the amount %j as %s', (text, value) => {
  expect(parseMoneyInput(text)).toEqual({ value });
});

it.each([
  ['1,2', 'ambiguousNumber'],
  ['1.200,50', 'ambiguousNumber'],
  ['0,500', 'ambiguousNumber'],
  ['1.005', 'tooManyDecimals'],
  ['1e3', 'notANumber'],
  ['1.2.3', 'notANumber'],
  ['--1', 'notANumber'],
  ['¥', 'notANumber'],
])('refuses the amount %j as %s', (text, errorCode) => {
  expect(parseMoneyInput(text)).toEqual({ errorCode });
});

it.each([
  ['１２', { value: 12 }],
  ['1,000', { value: 1000 }],
  ['1.5', { errorCode: 'notAnInteger' }],
  ['1.000', { errorCode: 'notAnInteger' }],
])('reads the integer %j as %j', (text, expected) => {
  expect(parseIntegerInput(text)).toEqual(expected);
});

it.each([
  ['+86 138-0013-8000', { value: '13800138000' }],
  ['\u202d138 0013 8000\u202c', { value: '13800138000' }],
  ['+852 9123 4567', { value: '+85291234567' }],
  ['1380013800', { errorCode: 'invalidMobile' }],
])('reads the mobile %j as %j', (text, expected) => {
  expect(parseMobileInput(text)).toEqual(expected);
});

it.each([
  ['９１330100-ma0000001f', { value: '91330100MA0000001F' }],
  ['9133010', { errorCode: 'invalidTaxId' }],
])('reads the tax ID %j as %j', (text, expected) => {
  expect(parseTaxIdInput(text)).toEqual(expected);
});
