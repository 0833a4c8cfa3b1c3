import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RecordCard, useColors } from '../../../design-system';
import { formatRelativeTime, joinParts } from '../../../utils';
import { describeMessage } from '../messageContent';

function UnreadDot() {
  const { t } = useTranslation('messages');
  const colors = useColors();
  return (
    <View
      accessible
      role="img"
      aria-label={t('unread')}
      style={[styles.dot, { backgroundColor: colors.primary }]}
    />
  );
}

export function MessageCard({ message, onPress }) {
  const { t } = useTranslation('messages');
  const { actorName, ...content } = describeMessage(message, t);
  return (
    <RecordCard
      {...content}
      badge={message.isRead ? null : <UnreadDot />}
      detail={joinParts(actorName, formatRelativeTime(message.createdAt))}
      detailTone="secondary"
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  dot: { width: 10, height: 10, borderRadius: 5 },
});
