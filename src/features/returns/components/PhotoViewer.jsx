import { useTranslation } from 'react-i18next';
import { Image, Modal, StatusBar, StyleSheet, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton, Row, spacing } from '../../../design-system';
import { useSessionStore } from '../../../stores/session';
import { useZoom } from '../useZoom';

/** A photo on the whole screen. It zooms by pinch, by double tap, or with a button. */
export function PhotoViewer({ uri, onClose }) {
  const { t } = useTranslation('returns');
  const insets = useSafeAreaInsets();
  const zoom = useZoom();
  // A Modal would otherwise stay above Sign-in when the session expires.
  const hasSession = useSessionStore((session) => Boolean(session.token));

  return (
    <Modal
      visible={hasSession}
      animationType="fade"
      onRequestClose={onClose}
      statusBarTranslucent
      navigationBarTranslucent
    >
      {/* On Android, the app's own gesture root does not reach into a Modal. */}
      <GestureHandlerRootView style={styles.backdrop}>
        {hasSession && <StatusBar barStyle="light-content" />}
        <GestureDetector gesture={zoom.gesture}>
          <View style={styles.fill}>
            <Animated.View style={[styles.fill, zoom.style]}>
              <Image
                source={{ uri }}
                alt={t('photoOfGoods')}
                resizeMode="contain"
                style={styles.fill}
              />
            </Animated.View>
          </View>
        </GestureDetector>
        <Row style={[styles.controls, { top: insets.top + spacing.sm }]}>
          <IconButton
            icon="magnify-plus-outline"
            label={t('toggleZoom')}
            onPress={zoom.toggleZoom}
          />
          <IconButton icon="close" label={t('closePhoto')} onPress={onClose} />
        </Row>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, overflow: 'hidden', backgroundColor: 'black' },
  fill: { flex: 1 },
  controls: { position: 'absolute', right: spacing.lg },
});
