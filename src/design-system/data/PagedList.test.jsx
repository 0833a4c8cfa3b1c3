import { screen } from '@testing-library/react-native';
import {
  createPage,
  dropConnection,
  failWith,
  fillField,
  mockApi,
  pressButton,
  renderWithProviders,
  setConnected,
} from '../../../dev/testing';
import { PartList } from '../../../dev/testing/samples';

const VALVE = { id: 'p1', name: 'Valve' };
const PUMP = { id: 'p2', name: 'Pump' };

async function renderLoadedList() {
  mockApi('get', '/parts', ({ query }) => createPage(query.search ? [] : [VALVE]));
  const services = await renderWithProviders(<PartList onCreate={jest.fn()} />);
  await screen.findByText('Valve');
  return services;
}

it('shows a skeleton while loading', async () => {
  let sendPage;
  const page = new Promise((resolve) => (sendPage = resolve));
  mockApi('get', '/parts', () => page);

  await renderWithProviders(<PartList />);

  expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeVisible();
  sendPage(createPage([VALVE]));
  await screen.findByText('Valve');
});

it('offers the create button when there are no records', async () => {
  const onCreate = jest.fn();
  mockApi('get', '/parts', createPage([]));
  await renderWithProviders(<PartList onCreate={onCreate} />);
  await screen.findByText('No records yet');

  await pressButton('Add part');

  expect(onCreate).toHaveBeenCalledTimes(1);
});

it('has no create button for a user who cannot create', async () => {
  mockApi('get', '/parts', createPage([]));
  await renderWithProviders(<PartList />);

  await screen.findByText('No records yet');

  expect(screen.queryByRole('button', { name: 'Add part' })).toBeNull();
});

it('clears a search that has no matches', async () => {
  await renderLoadedList();
  await fillField('Search', 'gasket');
  await screen.findByText('No matches');

  await pressButton('Clear filters');

  expect(await screen.findByText('Valve')).toBeVisible();
  expect(screen.getByLabelText('Search')).toHaveDisplayValue('');
});

it('loads the next page when the end is in view', async () => {
  mockApi('get', '/parts', ({ query }) =>
    query.cursor === 'after-valve'
      ? createPage([PUMP])
      : createPage([VALVE], { nextCursor: 'after-valve' }),
  );

  await renderWithProviders(<PartList />);

  expect(await screen.findByText('Pump')).toBeOnTheScreen();
});

it('loads again on Retry after an error', async () => {
  mockApi('get', '/parts', failWith(500, 'internalError'));
  await renderWithProviders(<PartList />);
  await screen.findByText("Couldn't load this");
  mockApi('get', '/parts', createPage([VALVE]));

  await pressButton('Retry');

  expect(await screen.findByText('Valve')).toBeVisible();
});

it('keeps its rows when a refresh fails', async () => {
  await renderLoadedList();
  await setConnected(false);
  mockApi('get', '/parts', failWith(500, 'internalError'));

  await setConnected(true);

  expect(await screen.findByText("Couldn't refresh")).toBeVisible();
  expect(screen.getByText('Valve')).toBeVisible();
});

it('hides its rows once the permission is lost', async () => {
  await renderLoadedList();
  await setConnected(false);
  mockApi('get', '/parts', failWith(403, 'noPermission'));

  await setConnected(true);

  expect(await screen.findByText('No permission')).toBeVisible();
  expect(screen.queryByText('Valve')).toBeNull();
});

it('shows its rows under the banner when offline', async () => {
  await renderLoadedList();

  await setConnected(false);

  expect(screen.getByText(/Showing data from \d\d:\d\d/)).toBeVisible();
  expect(screen.getByText('Valve')).toBeVisible();
});

it('says so when offline with nothing cached', async () => {
  await setConnected(false);

  await renderWithProviders(<PartList />);

  expect(await screen.findByText("You're offline")).toBeVisible();
});

it('counts an unreachable server as offline, and recovers by itself', async () => {
  mockApi('get', '/parts', dropConnection);
  mockApi('get', '/health', dropConnection);
  await renderWithProviders(<PartList />);
  await screen.findByText('Offline');

  mockApi('get', '/parts', createPage([VALVE]));
  mockApi('get', '/health', {});

  expect(await screen.findByText('Valve')).toBeVisible();
});
