import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors } from '../theme/ThemeProvider';
import { spacing } from '../theme/tokens';
import { Header } from './Header';

/** The frame of every screen: safe area, Header (which takes the other props) and keyboard. */
export function Screen({ footer, children, ...headerProps }) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    // Android is edge-to-edge and does not resize the window, so both platforms need padding.
    // The keyboard covers the bottom inset that the footer already leaves.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.fill, { backgroundColor: colors.background, paddingTop: insets.top }]}
    >
      <Header {...headerProps} />
      {children}
      {footer}
    </KeyboardAvoidingView>
  );
}

/** The padding of scrolling content, clear of the home indicator and of `bottomClearance`. */
export function useContentPadding(bottomClearance = 0) {
  const insets = useSafeAreaInsets();
  return {
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg + insets.bottom + bottomClearance,
  };
}

/** A screen's scrolling body: a padded column of cards. */
export function ScrollBody({ gap = 'md', ...props }) {
  const padding = useContentPadding();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={styles.fill}
      contentContainerStyle={[styles.content, padding, { gap: spacing[gap] }]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1 },
});
