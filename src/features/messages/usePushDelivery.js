import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useLatestRef } from '../../hooks';
import { useServices } from '../../services/context';
import { useSessionStore } from '../../stores/session';
import * as api from './api';
import { useOpenMessage } from './hooks';

/** Registers for push while signed in. A push refreshes what is on screen and calls `onMessage`. */
export function usePushDelivery(onMessage) {
  const { push } = useServices();
  const queryClient = useQueryClient();
  const sessionToken = useSessionStore((state) => state.token);
  const handlersRef = useLatestRef({ onMessage, onOpen: useOpenMessage() });

  useEffect(() => {
    if (!sessionToken) {
      return undefined;
    }
    const refreshQueries = () => queryClient.invalidateQueries();
    const unsubscribeFunctions = [
      push.onMessage(refreshQueries),
      push.onMessage((message) => handlersRef.current.onMessage(message)),
      push.onOpen((message) => handlersRef.current.onOpen(message)),
      push.onInterruption(refreshQueries),
    ];
    // The app works without push, since every push is also in Messages.
    push
      .register(sessionToken)
      .then(api.savePushToken)
      .catch(() => undefined);

    return () => {
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
      push.unregister();
    };
  }, [push, sessionToken, queryClient, handlersRef]);
}
