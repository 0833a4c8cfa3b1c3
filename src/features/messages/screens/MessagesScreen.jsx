import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../../api';
import { PagedList, Screen } from '../../../design-system';
import { useWorkbenchQuery } from '../../workbench';
import { MessageCard } from '../components/MessageCard';
import { useMarkAllRead, useMessageList, useOpenMessage } from '../hooks';

export function MessagesScreen() {
  const { t } = useTranslation('messages');
  const isOnline = useIsOnline();
  const [unreadOnly, setUnreadOnly] = useState(null);
  const query = useMessageList({ unreadOnly });
  const unreadCount = useWorkbenchQuery().data?.badges.unreadMessages;
  const markAllRead = useMarkAllRead();
  const openMessage = useOpenMessage();

  const filterOptions = [
    { value: null, label: t('all') },
    { value: true, label: t('unread'), count: unreadCount },
  ];
  const markAllReadAction = {
    icon: 'check-all',
    label: t('markAllRead'),
    isDisabled: !isOnline || markAllRead.isPending,
    onPress: markAllRead.send,
  };

  return (
    <Screen title={t('tabs.Messages')} actions={[unreadCount > 0 && markAllReadAction]} isLarge>
      <PagedList
        query={query}
        filter={{ options: filterOptions, value: unreadOnly, onChange: setUnreadOnly }}
        renderItem={(message) => (
          <MessageCard message={message} onPress={() => openMessage(message)} />
        )}
        empty={{ icon: 'bell-outline', message: t('emptyHint') }}
      />
    </Screen>
  );
}
