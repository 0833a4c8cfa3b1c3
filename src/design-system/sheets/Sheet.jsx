import { BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { NavigationContext, useIsFocused } from '@react-navigation/native';
import { useContext, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useHardwareBack, useLatestRef } from '../../hooks';
import { Row, Stack } from '../basics/Layout';
import { Text } from '../basics/Text';
import { IconButton } from '../controls/IconButton';
import { useColors } from '../theme/ThemeProvider';
import { radius, spacing } from '../theme/tokens';
import { IsInSheetContext } from './context';
import { SheetBackdrop, SheetBackground, SheetContainer, SheetHandle } from './SheetChrome';
import { useOpenSheetRegistration } from './SheetHost';

const TALL_SNAP_POINTS = ['92%'];

function SheetHeader({ title, message, onClose }) {
  const { t } = useTranslation();
  return (
    <Stack gap="none" style={styles.header}>
      <Row>
        <Text variant="subtitle" role="heading" grow>
          {title}
        </Text>
        <IconButton icon="close" label={t('actions.close')} onPress={onClose} isPlain />
      </Row>
      {message ? (
        <Text tone="secondary" style={styles.message}>
          {message}
        </Text>
      ) : null}
    </Stack>
  );
}

function OpenSheet({ onClose, title, message, isTall, children }) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const navigation = useContext(NavigationContext);
  const modalRef = useRef(null);
  const onCloseRef = useLatestRef(onClose);
  useHardwareBack(true, onClose);
  useOpenSheetRegistration();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current.present();
    return Keyboard.dismiss;
  }, []);

  // Unmounting animates the modal out and then reports a dismissal, which must not close a
  // sheet that has been opened again in the meantime.
  const handleDismiss = () => modalRef.current && onCloseRef.current();

  const header = <SheetHeader title={title} message={message} onClose={onClose} />;
  const dialogProps = {
    role: 'dialog',
    'aria-modal': true,
    'aria-label': title,
    onAccessibilityEscape: onClose,
  };
  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={handleDismiss}
      stackBehavior="push"
      snapPoints={isTall ? TALL_SNAP_POINTS : undefined}
      enableDynamicSizing={!isTall}
      enableContentPanningGesture={false}
      topInset={insets.top + spacing.sm}
      keyboardBehavior={isTall ? 'extend' : 'interactive'}
      keyboardBlurBehavior="restore"
      containerComponent={SheetContainer}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      backgroundStyle={[styles.background, { backgroundColor: colors.surface }]}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
    >
      {/* The content is mounted at the root, so the screen's navigation has to be passed along. */}
      <NavigationContext value={navigation}>
        <IsInSheetContext value={true}>
          {isTall ? (
            <View style={styles.fill} {...dialogProps}>
              {header}
              {children}
            </View>
          ) : (
            <BottomSheetScrollView keyboardShouldPersistTaps="handled">
              <View style={{ paddingBottom: insets.bottom + spacing.lg }} {...dialogProps}>
                {header}
                <Stack gap="lg" style={styles.content}>
                  {children}
                </Stack>
              </View>
            </BottomSheetScrollView>
          )}
        </IsInSheetContext>
      </NavigationContext>
    </BottomSheetModal>
  );
}

/**
 * A bottom sheet, shown while `sheet` (from useSheet) is open and its screen is focused. It fits
 * and scrolls its content; `isTall` gives a fixed height and no padding, for a PagedList.
 */
export function Sheet({ sheet, ...props }) {
  const isFocused = useIsFocused();
  return sheet.isOpen && isFocused ? <OpenSheet onClose={sheet.close} {...props} /> : null;
}

const styles = StyleSheet.create({
  background: { borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet },
  fill: { flex: 1 },
  header: { paddingLeft: spacing.lg, paddingRight: spacing.xs, paddingBottom: spacing.sm },
  message: { paddingRight: spacing.md, paddingBottom: spacing.sm },
  content: { paddingHorizontal: spacing.lg },
});
