export { pressButton, submitSignIn } from './actions';
export { dropConnection, failWith, mockApi } from './api';
export { setConnected } from './connection';
export * from './factories';
export { renderWithProviders } from './renderWithProviders';
