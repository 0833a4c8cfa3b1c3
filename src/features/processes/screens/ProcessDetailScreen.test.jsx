import { screen, userEvent, waitFor, within } from '@testing-library/react-native';
import {
  createCreditProjection,
  createOrder,
  createOrderLine,
  failWith,
  mockApi,
  pressButton,
  renderWithProviders,
} from '../../../../dev/testing';
import { Route } from '../../../routes';

const createChangeProcess = (fields) => ({
  id: 'process-1',
  type: 'orderChange',
  state: 'pending',
  subject: 'SO-202701-0001',
  dealerName: 'Huadong Electric Trading',
  initiatorName: 'Liu Fang',
  allowedActions: ['approve', 'reject', 'transfer'],
  history: [{ action: 'submit', userName: 'Liu Fang', params: {}, time: '2027-01-11T01:00:00Z' }],
  record: createOrder({
    oldLines: [createOrderLine(1), createOrderLine(2)],
    newLines: [createOrderLine(1, { qty: 50, amount: '5000.00' })],
    oldTotal: '2000.00',
    total: '5000.00',
    difference: '3000.00',
    credit: createCreditProjection({
      increase: '3000.00',
      outstandingAfter: '11000.00',
      excess: '1000.00',
    }),
  }),
  ...fields,
});

async function renderProcess(fields) {
  mockApi('get', '/processes/process-1', createChangeProcess(fields));
  await renderWithProviders(Route.ProcessDetail, { params: { id: 'process-1' } });
  await screen.findByText('Liu Fang submitted');
}

it('shows the old and new lines of a change', async () => {
  await renderProcess();

  expect(screen.getByText('10 → 50 pcs × ¥100.00')).toBeVisible();
  expect(screen.getByText('Removed')).toBeVisible();
});

it('asks before approving past the limit, and then accepts the excess', async () => {
  const refuse = failWith(409, 'overLimitNotAccepted', { params: { excess: '1000.00' } });
  const approved = createChangeProcess({ state: 'approved', allowedActions: [] });
  const requests = mockApi('post', '/processes/:id/approve', ({ body }) =>
    body.acceptOverLimit ? approved : refuse(),
  );
  await renderProcess();

  await pressButton('Approve');
  await pressButton('Approve over the limit');

  await waitFor(() => expect(requests).toHaveLength(2));
  expect(requests.map(({ body }) => body)).toEqual([{}, { acceptOverLimit: true }]);
});

it('does not send a rejection whose comment is two spaces', async () => {
  const requests = mockApi('post', '/processes/:id/reject', {});
  await renderProcess();
  await pressButton('Reject');
  const sheet = within(await screen.findByLabelText('Reject this request?'));

  await userEvent.type(sheet.getByLabelText('Comment'), '  ');
  await userEvent.press(sheet.getByRole('button', { name: 'Reject' }));

  expect(await sheet.findByText('This is required.')).toBeVisible();
  expect(requests).toEqual([]);
});

it('offers no decision to a user who is not the reviewer', async () => {
  await renderProcess({ allowedActions: [], currentReviewerName: 'Zhang Min' });

  expect(screen.getByText('Waiting for Zhang Min')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Approve' })).toBeNull();
});

it('asks for an update when it does not know the type', async () => {
  await renderProcess({ type: 'futureType' });

  expect(screen.getByText(/^Update Dealerlane/)).toBeVisible();
});
