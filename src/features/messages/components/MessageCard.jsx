import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RecordCard, useColors } from '../../../design-system';
import { formatRelativeTime } from '../../../utils';
import { describeMessage } from '../messageContent';

function UnreadDot() {
  const { t } = useTranslation('messages');
  const colors = useColors();
  return (
    <View
      accessible
      role="img"
      aria-label={t('unread')}
      style={[styles.dot, { backgroundColor: colors.primary, borderColor: colors.surface }]}
    />
  );
}

export function MessageCard({ message, onPress }) {
  const { t } = useTranslation('messages');
  const { actorName, ...content } = describeMessage(message, t);
  return (
    <RecordCard
      {...content}
      meta={formatRelativeTime(message.createdAt)}
      metaTone={message.isRead ? 'secondary' : 'primary'}
      detail={actorName}
      onPress={onPress}
    >
      {message.isRead ? null : <UnreadDot />}
    </RecordCard>
  );
}

const styles = StyleSheet.create({
  // On the top right corner of the icon chip.
  dot: {
    position: 'absolute',
    top: 10,
    left: 46,
    width: 14,
    height: 14,
    borderRadius: 7,
    borderWidth: 2,
  },
});
