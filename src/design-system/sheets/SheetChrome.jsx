// The library's own background, handle and backdrop announce themselves in English. These stay
// silent: a screen reader uses the sheet's Close button.
import { BottomSheetBackdrop } from '@gorhom/bottom-sheet';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../theme/ThemeProvider';
import { radius, spacing } from '../theme/tokens';

/** VoiceOver skips only the siblings of a modal view, and this one's siblings are the screens. */
export function SheetContainer({ children }) {
  return (
    <View accessibilityViewIsModal style={[StyleSheet.absoluteFill, styles.container]}>
      {children}
    </View>
  );
}

export function SheetBackdrop(props) {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.55}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      accessibilityHint=""
    />
  );
}

export function SheetBackground({ style }) {
  return <View style={[style, styles.background]} />;
}

export function SheetHandle() {
  const colors = useColors();
  return (
    <View style={styles.handle}>
      <View style={[styles.indicator, { backgroundColor: colors.controlOutline }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { pointerEvents: 'box-none' },
  background: { pointerEvents: 'none' },
  handle: { alignItems: 'center', paddingTop: spacing.md, paddingBottom: spacing.sm },
  indicator: { width: 40, height: 4, borderRadius: radius.pill },
});
