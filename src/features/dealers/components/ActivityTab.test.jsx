import { screen } from '@testing-library/react-native';
import {
  createPage,
  fillField,
  mockApi,
  mockDealer,
  pressButton,
  renderWithProviders,
} from '../../../../dev/testing';
import { Route } from '../../../routes';

const createEntry = (fields) => ({
  id: 'entry-1',
  createdAt: '2025-03-04T01:30:00Z',
  source: 'dealer',
  kind: 'note',
  userId: 'user-1',
  userName: 'Chen Wei',
  subject: '',
  comment: '',
  amount: null,
  recordId: null,
  params: {},
  ...fields,
});

async function renderActivity(entries) {
  mockDealer();
  mockApi('get', '/dealers/dealer-1/activity', createPage(entries));
  await renderWithProviders(Route.DealerDetail, { params: { id: 'dealer-1', tab: 'activity' } });
}

it.each([
  ['Servo systems renewed', { kind: 'lineRenewed', subject: 'Servo systems' }],
  [
    'Tax ID, Phone · Chen Wei · 09:30',
    { kind: 'edited', params: { fields: ['taxId', 'contactPhone'] } },
  ],
  [
    'Payment terms approved',
    { source: 'process', kind: 'approve', params: { processType: 'termChange' } },
  ],
  ['−¥500.00', { source: 'ledger', kind: 'receipt', amount: '-500.00', params: null }],
])('describes an entry as "%s"', async (text, fields) => {
  await renderActivity([createEntry(fields)]);

  expect(await screen.findByText(text)).toBeVisible();
});

it('groups entries by business day', async () => {
  await renderActivity([
    createEntry({ id: 'entry-3', createdAt: '2025-03-04T01:30:00Z' }),
    createEntry({ id: 'entry-2', createdAt: '2025-03-03T16:30:00Z' }),
    createEntry({ id: 'entry-1', createdAt: '2025-03-03T15:30:00Z' }),
  ]);

  expect(await screen.findAllByText('4 Mar 2025')).toHaveLength(1);
  expect(screen.getByText('3 Mar 2025')).toBeVisible();
});

it('adds a note', async () => {
  const requests = mockApi('post', '/dealers/dealer-1/notes', {});
  await renderActivity([createEntry({ kind: 'created' })]);

  await pressButton('Add note');
  await fillField('Note', ' Pays on Friday ');
  await pressButton('Save');
  await screen.findByText('Note added');

  expect(requests[0].body).toEqual({ text: 'Pays on Friday' });
});

it("deletes the user's own note after asking", async () => {
  const requests = mockApi('delete', '/dealers/dealer-1/notes/:noteId', {});
  await renderActivity([createEntry({ comment: 'Wrong dealer' })]);

  await pressButton('Delete note');
  await pressButton('Delete');
  await screen.findByText('Note deleted');

  expect(requests[0].params.noteId).toBe('entry-1');
});

it("does not offer to delete a colleague's note", async () => {
  await renderActivity([createEntry({ comment: 'Visited', userId: 'user-3' })]);
  await screen.findByRole('button', { name: 'Add note' });
  await screen.findByText('Visited');

  expect(screen.queryByRole('button', { name: 'Delete note' })).toBeNull();
});
