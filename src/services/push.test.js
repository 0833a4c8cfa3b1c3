import { AppState } from 'react-native';
import { createPushService } from './push';

const realWebSocket = global.WebSocket;
const getSockets = () => global.WebSocket.mock.instances;
const sendFrame = (frame) =>
  getSockets()
    .at(-1)
    .onmessage({ data: JSON.stringify(frame) });

async function registerService() {
  const service = createPushService({ apiAddress: 'https://api.test' });
  await service.register('session-token');
  getSockets()[0].onopen();
  return service;
}

beforeEach(() => {
  jest.useFakeTimers();
  global.WebSocket = jest.fn(function createSocket() {
    Object.assign(this, { send: jest.fn(), close: jest.fn() });
  });
});

afterEach(() => {
  jest.useRealTimers();
  global.WebSocket = realWebSocket;
});

it('sends the session token in the first frame, not in the URL', async () => {
  await registerService();

  expect(global.WebSocket).toHaveBeenCalledWith('wss://api.test/push');
  expect(getSockets()[0].send).toHaveBeenCalledWith('{"token":"session-token"}');
});

it('reports a message', async () => {
  const handler = jest.fn();
  (await registerService()).onMessage(handler);

  sendFrame({ type: 'message', message: { id: 'm1' } });

  expect(handler).toHaveBeenCalledWith({ id: 'm1' });
});

it('reports an interruption once a dropped connection is back', async () => {
  const handler = jest.fn();
  (await registerService()).onInterruption(handler);

  getSockets()[0].onclose({ code: 1006 });
  jest.advanceTimersByTime(1000);
  sendFrame({ type: 'ready' });

  expect(handler).toHaveBeenCalledTimes(1);
});

it('reconnects when the pings stop', async () => {
  await registerService();

  jest.advanceTimersByTime(76_000);

  expect(getSockets()).toHaveLength(2);
});

it('reconnects when the app returns from the background', async () => {
  await registerService();
  const [, handleAppStateChange] = AppState.addEventListener.mock.lastCall;

  handleAppStateChange('active');

  expect(getSockets()).toHaveLength(2);
});

it('stays closed once the session has ended', async () => {
  await registerService();

  getSockets()[0].onclose({ code: 4401 });
  jest.advanceTimersByTime(600_000);

  expect(getSockets()).toHaveLength(1);
});

it('closes for good on unregister', async () => {
  const service = await registerService();

  service.unregister();
  jest.advanceTimersByTime(600_000);

  expect(getSockets()).toHaveLength(1);
  expect(getSockets()[0].close).toHaveBeenCalled();
});
