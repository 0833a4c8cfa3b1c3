export { expect } from '@playwright/test';

export * from './apiClient';
export * from './factories';
export * from './fixtures';
export * from './signIn';
