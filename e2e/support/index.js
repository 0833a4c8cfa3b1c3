export { expect } from '@playwright/test';

export * from './apiClient';
export * from './contracts';
export * from './controls';
export * from './customers';
export * from './dealers';
export * from './factories';
export * from './finance';
export * from './fixtures';
export * from './navigation';
export * from './orders';
export * from './prices';
export * from './shipments';
export * from './signIn';
