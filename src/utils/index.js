export * from './dates';
export * from './errorMessages';
export * from './money';
export * from './phoneCalls';
export * from './rules';
export * from './text';
export * from './toast';
export * from './typedInput';
