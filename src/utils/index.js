export * from './dates';
export * from './errorMessages';
export * from './money';
export * from './rules';
export * from './text';
export * from './toast';
export * from './typedInput';
