import { AppState } from 'react-native';
import { createEmitter } from '../utils';

const SESSION_ENDED_CLOSE_CODE = 4401;
const MIN_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 30_000;
// The server pings every 30 s, so a longer silence means that the connection is dead.
const IDLE_TIMEOUT_MS = 75_000;

/**
 * @typedef {object} PushService Each `on…` function returns a function that removes its handler.
 * @property {(sessionToken: string) => Promise<string>} register starts delivery; gives the push token
 * @property {() => void} unregister
 * @property {(handler: (message: object) => void) => Function} onMessage a push has arrived
 * @property {(handler: (message: {processId: ?string}) => void) => Function} onOpen a push was tapped
 * @property {(handler: () => void) => Function} onInterruption pushes may have been missed
 * @property {(message: object) => void} open reports a tap on the app's own banner
 */

/** Keeps one authenticated socket open while the app is active. Returns a function that ends it. */
function maintainSocket({ url, sessionToken, onMessage, onInterruption }) {
  let socket;
  let timer;
  let failureCount = 0;

  function disconnect() {
    clearTimeout(timer);
    if (socket) {
      Object.assign(socket, { onopen: null, onmessage: null, onclose: null });
      socket.close();
      socket = undefined;
    }
  }

  function scheduleReconnect() {
    disconnect();
    const delayMs = Math.min(MIN_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
    failureCount += 1;
    // Jitter keeps all phones from returning at once after a server restart.
    timer = setTimeout(connect, delayMs * (0.5 + Math.random() / 2));
  }

  function restartIdleTimer() {
    clearTimeout(timer);
    timer = setTimeout(scheduleReconnect, IDLE_TIMEOUT_MS);
  }

  function handleFrame(frame) {
    restartIdleTimer();
    if (frame.type === 'message') {
      onMessage(frame.message);
    } else if (frame.type === 'ready' && failureCount > 0) {
      failureCount = 0;
      onInterruption();
    }
  }

  function handleClose({ code }) {
    if (code === SESSION_ENDED_CLOSE_CODE) {
      disconnect();
      onInterruption();
    } else {
      scheduleReconnect();
    }
  }

  function connect() {
    disconnect();
    socket = new WebSocket(url);
    socket.onopen = () => socket.send(JSON.stringify({ token: sessionToken }));
    socket.onmessage = ({ data }) => handleFrame(JSON.parse(data));
    socket.onclose = handleClose;
    restartIdleTimer();
  }

  // The system can drop a socket in the background without reporting it.
  const subscription = AppState.addEventListener('change', (status) => {
    if (status === 'active') {
      connect();
    }
  });
  connect();

  return () => {
    subscription.remove();
    disconnect();
  };
}

/** @returns {PushService} push over the API's WebSocket, which reaches a running app only */
export function createPushService({ apiAddress }) {
  const messages = createEmitter();
  const opens = createEmitter();
  const interruptions = createEmitter();
  let endSocket;

  function unregister() {
    endSocket?.();
    endSocket = undefined;
  }

  async function register(sessionToken) {
    unregister();
    endSocket = maintainSocket({
      url: `${apiAddress.replace(/^http/, 'ws').replace(/\/$/, '')}/push`,
      sessionToken,
      onMessage: messages.emit,
      onInterruption: interruptions.emit,
    });
    return `socket-${Math.random().toString(36).slice(2)}`;
  }

  return {
    register,
    unregister,
    open: opens.emit,
    onMessage: messages.subscribe,
    onOpen: opens.subscribe,
    onInterruption: interruptions.subscribe,
  };
}
