import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, userEvent, waitFor } from '@testing-library/react-native';
import {
  createDealerUser,
  createPage,
  createUser,
  failWith,
  mockApi,
  pressButton,
  renderWithProviders,
  setConnected,
  submitSignIn,
} from '../../dev/testing';
import { fillPartForm, PartForm, PartList } from '../../dev/testing/samples';
import { CACHE_STORAGE_KEY } from '../api/persistedCache';
import { Route } from '../routes';

const readCache = () => AsyncStorage.getItem(CACHE_STORAGE_KEY);

async function cacheValve() {
  mockApi('get', '/parts', createPage([{ id: 'p1', name: 'Valve' }]));
  await renderWithProviders(<PartList />);
  await waitFor(async () => expect(await readCache()).toContain('Valve'));
  await screen.unmount();
}

async function expireSessionInForm() {
  mockApi('post', '/parts', failWith(401, 'unauthenticated'));
  await renderWithProviders(<PartForm />);
  await fillPartForm({ name: 'Gasket' });
  await pressButton('Submit');
  await screen.findByText(/Your session has ended/);
}

async function signInAs(user) {
  mockApi('post', '/auth/login', { token: 'new-token', user });
  await submitSignIn(user.account, 'password');
}

afterEach(() => jest.restoreAllMocks());

it('shows cached rows under the banner after an offline start', async () => {
  await cacheValve();
  await setConnected(false);

  await renderWithProviders(<PartList />);

  expect(await screen.findByText('Valve')).toBeVisible();
  expect(screen.getByText('Offline')).toBeVisible();
});

it('shows cached rows before the server answers', async () => {
  await cacheValve();
  let sendPage;
  const page = new Promise((resolve) => (sendPage = resolve));
  mockApi('get', '/parts', () => page);

  await renderWithProviders(<PartList />);

  expect(await screen.findByText('Valve')).toBeVisible();
  sendPage(createPage([{ id: 'p2', name: 'Pump' }]));
  await screen.findByText('Pump');
});

it("never restores another user's rows", async () => {
  await cacheValve();
  await setConnected(false);

  await renderWithProviders(<PartList />, { user: createDealerUser() });

  await waitFor(async () => expect(String(await readCache())).not.toContain('Valve'));
  expect(screen.getByText("You're offline")).toBeVisible();
});

it('erases the cache on sign-out', async () => {
  await cacheValve();
  mockApi('post', '/auth/logout');
  await renderWithProviders(Route.Me);

  await pressButton('Sign out');
  await screen.findByText('Sign out?');
  await userEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));

  await screen.findByLabelText('Password');
  expect(await readCache()).toBeNull();
});

it('erases the cache and the stored session on a 401', async () => {
  await cacheValve();

  await expireSessionInForm();

  expect(await readCache()).toBeNull();
  expect(await AsyncStorage.getItem('dealerlane.session')).not.toContain('user-1');
});

it('hides the screens of an expired session', async () => {
  await expireSessionInForm();

  expect(screen.queryByLabelText('Name')).toBeNull();
});

it('keeps what was typed when the same user signs in again', async () => {
  await expireSessionInForm();

  await signInAs(createUser());

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Gasket');
});

it('drops what was typed when another user signs in', async () => {
  await expireSessionInForm();

  await signInAs(createDealerUser());

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('');
});

it('starts with a corrupt cache', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  jest.spyOn(console, 'warn').mockImplementation();
  await AsyncStorage.setItem(CACHE_STORAGE_KEY, '{"clientState":');
  mockApi('get', '/parts', createPage([{ id: 'p1', name: 'Valve' }]));

  await renderWithProviders(<PartList />);

  expect(await screen.findByText('Valve')).toBeVisible();
});

it('keeps its rows when the cache cannot be written', async () => {
  mockApi('get', '/parts', createPage([{ id: 'p1', name: 'Valve' }]));
  jest.spyOn(console, 'warn').mockImplementation();
  const setItem = jest.spyOn(AsyncStorage, 'setItem').mockRejectedValue(new Error('SQLITE_FULL'));

  await renderWithProviders(<PartList />);

  await waitFor(() =>
    expect(setItem).toHaveBeenCalledWith(CACHE_STORAGE_KEY, expect.stringContaining('Valve')),
  );
  expect(screen.getByText('Valve')).toBeVisible();
});

it('signs in although the storage is full', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  await renderWithProviders(Route.SignIn, { user: null });
  jest.spyOn(AsyncStorage, 'setItem').mockRejectedValue(new Error('SQLITE_FULL'));

  await signInAs(createUser());

  expect(await screen.findByText('Hello, Chen Wei')).toBeVisible();
});

it('offers to start again after a screen crashes', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const CrashingScreen = () => {
    throw new Error('Render failed');
  };

  await renderWithProviders(<CrashingScreen />);

  expect(await screen.findByText('Something went wrong')).toBeVisible();
});

it('reloads the profile after a 403', async () => {
  mockApi('post', '/parts', failWith(403, 'passwordChangeRequired'));
  await renderWithProviders(<PartForm />);
  await fillPartForm();
  mockApi('get', '/auth/me', createUser({ mustChangePassword: true }));

  await pressButton('Submit');

  expect(await screen.findByText('Choose your password')).toBeVisible();
});
