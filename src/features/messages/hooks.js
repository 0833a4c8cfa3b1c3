import { StackActions, useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { usePagedQuery, useWrite } from '../../api';
import { useCanOpenRoute, useLatestRef } from '../../hooks';
import { useServices } from '../../services/context';
import { useSessionStore } from '../../stores/session';
import { WORKBENCH_QUERY_KEY } from '../workbench';
import * as api from './api';
import { getMessageTarget } from './messageContent';

const MESSAGES_QUERY_KEY = ['messages'];

export const useMessageList = (params) =>
  usePagedQuery({ queryKey: MESSAGES_QUERY_KEY, fetchPage: api.listMessages, params });

export const useMarkAllRead = () => useWrite(api.markAllMessagesRead);

/** Returns a function that opens a message's record, if the user may, and marks the message read. */
export function useOpenMessage() {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const canOpenRoute = useCanOpenRoute();

  function refreshUnreadCounts() {
    [MESSAGES_QUERY_KEY, WORKBENCH_QUERY_KEY].forEach((queryKey) =>
      queryClient.invalidateQueries({ queryKey }),
    );
  }

  return (message) => {
    const { route, params } = getMessageTarget(message);
    if (canOpenRoute(route)) {
      navigation.dispatch(StackActions.push(route, params));
    }
    // The user asked to read, not to save: if this fails, the message just stays unread.
    if (message.id && !message.isRead) {
      api.markMessageRead(message.id).then(refreshUnreadCounts, () => undefined);
    }
  };
}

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
