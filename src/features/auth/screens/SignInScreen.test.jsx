import { screen, waitFor } from '@testing-library/react-native';
import {
  createUser,
  failWith,
  fillField,
  mockApi,
  pressButton,
  pressControl,
  renderWithProviders,
  setConnected,
  submitSignIn,
} from '../../../../dev/testing';
import { Route } from '../../../routes';

const renderSignIn = () => renderWithProviders(Route.SignIn, { user: null });

it('opens the Workbench after a correct password', async () => {
  mockApi('post', '/auth/login', { token: 'token', user: createUser({ name: 'Sun Min' }) });
  await renderSignIn();

  await submitSignIn('sun.min', 'correct horse');

  expect(await screen.findByText('Hello, Sun Min')).toBeVisible();
});

it('sends the password exactly as typed', async () => {
  const requests = mockApi('post', '/auth/login', { token: 'token', user: createUser() });
  await renderSignIn();

  await submitSignIn('chen.wei', ' Ｐass word ');
  await screen.findByText('Hello, Chen Wei');

  expect(requests[0].body.password).toBe(' Ｐass word ');
});

it('replaces a temporary password without asking for it again', async () => {
  mockApi('post', '/auth/login', {
    token: 'token',
    user: createUser({ mustChangePassword: true }),
  });
  const requests = mockApi('post', '/auth/password', createUser());
  await renderSignIn();
  await submitSignIn('chen.wei', 'uw4b4h4dpv38');

  await fillField('New password', 'my own password');
  await fillField('Repeat new password', 'my own password');
  await pressButton('Save password');

  await screen.findByText('Hello, Chen Wei');
  expect(requests[0].body.currentPassword).toBe('uw4b4h4dpv38');
});

it('says in the form that the password is wrong', async () => {
  mockApi('post', '/auth/login', failWith(401, 'invalidCredentials'));
  await renderSignIn();

  await submitSignIn('chen.wei', 'wrong');

  expect(await screen.findByText('The account or password is incorrect.')).toBeVisible();
});

it('disables Sign in when offline', async () => {
  await setConnected(false);
  await renderSignIn();

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeDisabled();
});

it('switches to Chinese', async () => {
  await renderSignIn();

  await pressControl('radio', '中文');

  expect(await screen.findByRole('button', { name: '登录' })).toBeVisible();
});

it('translates the errors on screen when the language changes', async () => {
  await renderWithProviders(Route.SignIn, { user: null });
  await pressButton('Sign in');
  await screen.findAllByText('This is required.');

  await pressControl('radio', '中文');

  await waitFor(() => expect(screen.getAllByText('此项必填。')).toHaveLength(2));
});

it('offers only the password change while the password is temporary', async () => {
  await renderWithProviders(Route.Workbench, { user: createUser({ mustChangePassword: true }) });

  expect(await screen.findByText('Choose your password')).toBeVisible();
  expect(screen.queryByRole('tab')).toBeNull();
});

it('opens the Workbench once the temporary password is replaced', async () => {
  mockApi('post', '/auth/password', createUser());
  await renderWithProviders(Route.Workbench, { user: createUser({ mustChangePassword: true }) });

  await fillField('Temporary password', 'temporary');
  await fillField('New password', 'my own password');
  await fillField('Repeat new password', 'my own password');
  await pressButton('Save password');

  expect(await screen.findByText('Hello, Chen Wei')).toBeVisible();
});
