import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { useServices } from '../../services/context';
import { IconButton } from '../controls/IconButton';
import { Link } from '../controls/Link';
import { shadows, spacing } from '../theme/tokens';
import { Banner } from './Banner';

// Errors sit under the header and confirmations over the action bar, so neither covers a control.
const HEADER_CLEARANCE = 60;
const ACTION_BAR_CLEARANCE = 88;

function useAnnouncement(message, hapticName) {
  const { haptics } = useServices();
  useEffect(() => {
    haptics[hapticName]();
    AccessibilityInfo.announceForAccessibility(message);
  }, [haptics, hapticName, message]);
}

function SuccessToast({ message }) {
  useAnnouncement(message, 'success');
  return (
    <View style={styles.success}>
      <Banner icon="check-circle" title={message} style={styles.shadow} />
    </View>
  );
}

function ErrorToast({ message, action, onDismiss }) {
  const { t } = useTranslation();
  useAnnouncement(message, 'warning');
  return (
    <Banner role="alert" icon="alert-circle" title={message} style={[styles.error, styles.shadow]}>
      {action ? <Link {...action} tone="inversePrimary" hasChevron={false} /> : null}
      <IconButton
        icon="close"
        label={t('actions.dismiss')}
        onPress={onDismiss}
        tone="onInverse"
        isPlain
      />
    </Banner>
  );
}

const TOAST_TYPES = {
  success: ({ isVisible, text1 }) => (isVisible ? <SuccessToast message={text1} /> : null),
  error: ({ isVisible, text1, props, hide }) =>
    isVisible ? <ErrorToast message={text1} action={props.action} onDismiss={hide} /> : null,
};

/** Draws the toasts of utils/toast.js. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={TOAST_TYPES}
      topOffset={insets.top + HEADER_CLEARANCE}
      bottomOffset={insets.bottom + ACTION_BAR_CLEARANCE}
    />
  );
}

const styles = StyleSheet.create({
  success: { maxWidth: '92%', pointerEvents: 'none' },
  error: { alignSelf: 'stretch', marginHorizontal: spacing.lg, paddingRight: 0 },
  shadow: { boxShadow: shadows.floating },
});
