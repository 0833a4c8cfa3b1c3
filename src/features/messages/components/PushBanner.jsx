import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Card, IconButton, ListRow, shadows, spacing } from '../../../design-system';
import { useServices } from '../../../services/context';
import { joinParts } from '../../../utils';
import { describeMessage } from '../messageContent';
import { usePushDelivery } from '../usePushDelivery';

const VISIBLE_DURATION_MS = 8000;

/** Shows the latest push over the screen for a few seconds. A tap opens its record. */
export function PushBanner() {
  const { t } = useTranslation('messages');
  const { push, haptics } = useServices();
  const insets = useSafeAreaInsets();
  const [message, setMessage] = useState(null);

  usePushDelivery((arrivedMessage) => {
    haptics.success();
    AccessibilityInfo.announceForAccessibility(describeMessage(arrivedMessage, t).title);
    setMessage(arrivedMessage);
  });

  useEffect(() => {
    const timer = message && setTimeout(() => setMessage(null), VISIBLE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [message]);

  if (!message) {
    return null;
  }

  function openMessage() {
    setMessage(null);
    push.open(message);
  }

  const { icon, tone, title, subtitle, amount } = describeMessage(message, t);
  return (
    <Animated.View
      role="alert"
      aria-label={t('newMessage')}
      entering={FadeInUp}
      style={[styles.container, { top: insets.top + spacing.sm }]}
    >
      <Card style={styles.card} isDivided>
        <ListRow
          icon={icon}
          tone={tone}
          title={title}
          subtitle={joinParts(subtitle, amount)}
          onPress={openMessage}
          action={
            <IconButton
              icon="close"
              label={t('actions.dismiss')}
              onPress={() => setMessage(null)}
              isPlain
            />
          }
        />
      </Card>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: spacing.sm, right: spacing.sm },
  card: { paddingRight: spacing.xs, boxShadow: shadows.floating },
});
