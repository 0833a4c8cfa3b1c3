import { act, screen, waitFor } from '@testing-library/react-native';
import { createFakePushService, FAKE_PUSH_TOKEN } from '../../../../dev/push';
import {
  createPage,
  createWorkbench,
  mockApi,
  pressButton,
  renderWithProviders,
} from '../../../../dev/testing';
import { Text } from '../../../design-system';
import { Route } from '../../../routes';

const MESSAGE = {
  id: 'm1',
  kind: 'reviewRequested',
  params: { actorName: 'Liu Fang', processType: 'overLimit', subject: 'SO-1', amount: '3000.00' },
  recordType: 'process',
  recordId: 'process-7',
  processId: 'process-7',
  isRead: false,
  createdAt: '2027-01-11T01:00:00Z',
};

const screens = { [Route.ProcessDetail]: ({ route }) => <Text>Opened {route.params.id}</Text> };

async function renderRegisteredApp(route) {
  const { push } = await renderWithProviders(route, { screens });
  await waitFor(() => expect(push.isRegistered).toBe(true));
  return push;
}

it('sends the push token to the server', async () => {
  const requests = mockApi('put', '/auth/push-token');

  await renderRegisteredApp(Route.Workbench);

  await waitFor(() => expect(requests[0].body).toEqual({ pushToken: FAKE_PUSH_TOKEN }));
});

it('opens the Process when a push is opened', async () => {
  const push = await renderRegisteredApp(Route.Workbench);

  await act(() => push.open({ processId: 'process-7' }));

  expect(await screen.findByText('Opened process-7')).toBeVisible();
});

it('opens the record from the banner of a push', async () => {
  mockApi('post', '/messages/m1/read');
  const push = await renderRegisteredApp(Route.Workbench);
  await act(() => push.deliver(MESSAGE));

  await pressButton(/Over-limit order to review/);

  expect(await screen.findByText('Opened process-7')).toBeVisible();
});

it('refreshes the screen when a push arrives', async () => {
  const push = await renderRegisteredApp(Route.Workbench);
  await screen.findByText('Confirmed orders in January');
  mockApi('get', '/workbench', createWorkbench({ badges: { pendingReviews: 1 } }));

  await act(() => push.deliver(MESSAGE));

  expect(await screen.findByText('1 review is waiting for you')).toBeVisible();
});

it('works without push when registration is refused', async () => {
  const push = { ...createFakePushService(), register: () => Promise.reject(new Error('Refused')) };

  await renderWithProviders(Route.Workbench, { services: { push } });

  expect(await screen.findByText('Confirmed orders in January')).toBeVisible();
});

it('marks a message read when it is opened from the inbox', async () => {
  mockApi('get', '/messages', createPage([MESSAGE]));
  const requests = mockApi('post', '/messages/m1/read');
  await renderRegisteredApp(Route.Messages);

  await pressButton(/Over-limit order to review/);

  await waitFor(() => expect(requests).toHaveLength(1));
});

it('clears the unread count with Mark all as read', async () => {
  mockApi('get', '/messages', createPage([MESSAGE]));
  const requests = mockApi('post', '/messages/read-all');
  mockApi('get', '/workbench', () =>
    createWorkbench({ badges: { unreadMessages: requests.length ? 0 : 1 } }),
  );
  await renderRegisteredApp(Route.Messages);

  await pressButton('Mark all as read');

  await waitFor(() => expect(screen.queryByRole('tab', { name: 'Messages, 1' })).toBeNull());
});
