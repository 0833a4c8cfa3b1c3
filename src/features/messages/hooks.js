import { StackActions, useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { usePagedQuery, useWrite } from '../../api';
import { useCanOpenRoute } from '../../hooks';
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
