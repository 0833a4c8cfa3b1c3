import { screen } from '@testing-library/react-native';
import { useState } from 'react';
import { failWith, mockApi, renderWithProviders, setConnected } from '../../../dev/testing';
import { http, useScreenQuery } from '../../api';
import { FormLoader, Text } from '..';

// Like a form, it reads its record once.
function PrefilledName({ part }) {
  const [name] = useState(part?.name ?? 'Blank');
  return <Text>{name}</Text>;
}

function PartEditor({ id, cachedPart }) {
  const query = useScreenQuery({
    queryKey: ['part'],
    queryFn: () => http.get(`/parts/${id}`),
    enabled: Boolean(id),
    initialData: cachedPart,
  });
  return (
    <>
      {query.isError && <Text>Refresh failed</Text>}
      <FormLoader title="Part" queries={[query]}>
        {(part) => <PrefilledName part={part} />}
      </FormLoader>
    </>
  );
}

it('shows a new form without loading anything', async () => {
  await renderWithProviders(<PartEditor />);

  expect(await screen.findByText('Blank')).toBeVisible();
});

it('prefills from the server, not from the cache', async () => {
  mockApi('get', '/parts/p1', { name: 'Fresh' });

  await renderWithProviders(<PartEditor id="p1" cachedPart={{ name: 'Cached' }} />);

  expect(await screen.findByText('Fresh')).toBeVisible();
});

it('prefills from the cache when offline', async () => {
  await setConnected(false);

  await renderWithProviders(<PartEditor id="p1" cachedPart={{ name: 'Cached' }} />);

  expect(await screen.findByText('Cached')).toBeVisible();
});

it('keeps the form when a later refresh is refused', async () => {
  mockApi('get', '/parts/p1', { name: 'Valve' });
  await renderWithProviders(<PartEditor id="p1" />);
  await screen.findByText('Valve');
  await setConnected(false);
  mockApi('get', '/parts/p1', failWith(404, 'notFound'));

  await setConnected(true);

  await screen.findByText('Refresh failed');
  expect(screen.getByText('Valve')).toBeVisible();
});
