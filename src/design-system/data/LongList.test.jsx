import { act, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { createPage, mockApi, pressButton, renderWithProviders } from '../../../dev/testing';
import { partSource, PartList } from '../../../dev/testing/samples';
import { usePagedQuery } from '../../api';
import { Button, Text } from '..';

const PARTS = Array.from({ length: 1000 }, (_, index) => ({
  id: `p${index}`,
  name: `Part ${index}`,
}));

function mockPagedParts() {
  return mockApi('get', '/parts', ({ query }) => {
    const start = Number(query.cursor ?? 0);
    const end = start + Number(query.limit);
    const nextCursor = end < PARTS.length ? String(end) : null;
    return createPage(PARTS.slice(start, end), { nextCursor });
  });
}

function PartCounter() {
  const query = usePagedQuery(partSource);
  return (
    <>
      <Text>{query.isFetching ? 'Fetching' : `${query.items.length} parts`}</Text>
      <Button label="More" isLoading={query.isFetching} onPress={query.fetchNextPage} />
    </>
  );
}

function RemountableCounter() {
  const [mountCount, setMountCount] = useState(0);
  return (
    <>
      <PartCounter key={mountCount} />
      <Button label="Reopen" onPress={() => setMountCount(mountCount + 1)} />
    </>
  );
}

async function loadThreePages() {
  mockPagedParts();
  const services = await renderWithProviders(<RemountableCounter />);
  for (const rowCount of [30, 130]) {
    await screen.findByText(`${rowCount} parts`);
    await pressButton('More');
  }
  await screen.findByText('230 parts');
  return services;
}

it('mounts only the rows near the viewport of a 1,000-row list', async () => {
  mockApi('get', '/parts', createPage(PARTS));

  await renderWithProviders(<PartList />);

  expect((await screen.findAllByText(/^Part \d+$/)).length).toBeLessThan(25);
});

it('reloads the loaded pages once for a burst of refreshes', async () => {
  const { push } = await loadThreePages();
  const requests = mockPagedParts();

  await act(() => [1, 2, 3].forEach(() => push.interrupt()));

  await waitFor(() => expect(requests.at(-1)?.query.cursor).toBe('130'));
  await screen.findByText('230 parts');
  expect(requests.filter(({ query }) => query.cursor)).toHaveLength(2);
});

it('reloads only the first page of a list that is opened again', async () => {
  await loadThreePages();
  const requests = mockPagedParts();

  await pressButton('Reopen');

  await screen.findByText('30 parts');
  expect(requests).toHaveLength(1);
});
