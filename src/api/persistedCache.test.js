import { endSession, startSession } from '../stores/session';
import { createPersistOptions } from './persistedCache';

const createQuery = (index, data) => ({ queryKey: [index], state: { data, dataUpdatedAt: index } });

async function saveAndRestore(queries, { isMounted = true } = {}) {
  const { persister } = createPersistOptions('user-1', () => isMounted);
  await persister.persistClient({ clientState: { queries, mutations: [] } });
  return (await persister.restoreClient())?.clientState.queries;
}

beforeEach(() => startSession({ token: 'token', user: { id: 'user-1' } }));

it('stores the 80 most recent queries', async () => {
  const queries = await saveAndRestore(
    Array.from({ length: 81 }, (_, index) => createQuery(index, {})),
  );

  expect(queries).toHaveLength(80);
  expect(queries.at(-1).queryKey).toEqual([1]);
});

it('stores the first page of a list', async () => {
  const [query] = await saveAndRestore([
    createQuery(1, { pages: [1, 2, 3], pageParams: [null, 'a', 'b'] }),
  ]);

  expect(query.state.data).toEqual({ pages: [1], pageParams: [null] });
});

it('drops older queries that would pass the size limit', async () => {
  const text = 'x'.repeat(400_000);

  const queries = await saveAndRestore([createQuery(1, text), createQuery(2, text)]);

  expect(queries.map((query) => query.queryKey)).toEqual([[2]]);
});

it('stores nothing after the session has ended', async () => {
  endSession();

  expect(await saveAndRestore([createQuery(1, {})])).toBeUndefined();
});

it('stores nothing after its provider has unmounted', async () => {
  expect(await saveAndRestore([createQuery(1, {})], { isMounted: false })).toBeUndefined();
});
