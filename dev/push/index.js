import { createEmitter } from '../../src/utils';

export const FAKE_PUSH_TOKEN = 'fake-push-token';

/** A PushService with no connection. `deliver(message)` and `open({processId})` fire its events. */
export function createFakePushService() {
  const messages = createEmitter();
  const opens = createEmitter();
  const interruptions = createEmitter();
  const service = {
    isRegistered: false,
    async register() {
      service.isRegistered = true;
      return FAKE_PUSH_TOKEN;
    },
    unregister() {
      service.isRegistered = false;
    },
    onMessage: messages.subscribe,
    onOpen: opens.subscribe,
    onInterruption: interruptions.subscribe,
    deliver: messages.emit,
    open: opens.emit,
    interrupt: interruptions.emit,
  };
  return service;
}
