import { screen } from '@testing-library/react-native';
import {
  failWith,
  mockApi,
  pressButton,
  renderWithProviders,
  setConnected,
} from '../../../dev/testing';
import { useCreatePart } from '../../../dev/testing/samples';
import { http, useScreenQuery } from '../../api';
import { ActionBar, Button, DetailScreen, Text } from '..';

function PartDetail() {
  const query = useScreenQuery({ queryKey: ['part'], queryFn: () => http.get('/parts/p1') });
  const write = useCreatePart();
  const footer = (
    <ActionBar>
      <Button label="Rename" write={write} onPress={write.send} />
    </ActionBar>
  );
  return (
    <DetailScreen title="Part" query={query} footer={() => footer}>
      {(part) => <Text>{part.name}</Text>}
    </DetailScreen>
  );
}

async function renderValve() {
  mockApi('get', '/parts/p1', { name: 'Valve' });
  await renderWithProviders(<PartDetail />);
  await screen.findByText('Valve');
}

it.each([
  [403, 'noPermission', 'No permission'],
  [404, 'notFound', 'Not found'],
  [503, 'unavailable', 'The service is briefly unavailable.'],
])('explains a %d and offers no action', async (status, code, text) => {
  mockApi('get', '/parts/p1', failWith(status, code));

  await renderWithProviders(<PartDetail />);

  expect(await screen.findByText(text)).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Rename' })).toBeNull();
});

it('disables its writes when offline', async () => {
  await renderValve();

  await setConnected(false);

  expect(screen.getByRole('button', { name: 'Rename' })).toBeDisabled();
});

it.each([
  ['succeeds', {}],
  ['finds the record changed', failWith(409, 'wrongState')],
])('reloads when a write %s', async (_, answer) => {
  await renderValve();
  mockApi('post', '/parts', answer);
  mockApi('get', '/parts/p1', { name: 'Ball valve' });

  await pressButton('Rename');

  expect(await screen.findByText('Ball valve')).toBeVisible();
});
