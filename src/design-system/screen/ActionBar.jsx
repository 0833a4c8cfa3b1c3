import { Children } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Row, Stack } from '../basics/Layout';
import { useColors } from '../theme/ThemeProvider';
import { spacing } from '../theme/tokens';

/** The bar at the bottom: a `summary` over a row of Buttons with `grow`. Empty, it is not shown. */
export function ActionBar({ summary, children }) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  if (Children.toArray(children).length === 0) {
    return null;
  }
  const barStyle = {
    backgroundColor: colors.surface,
    borderColor: colors.outline,
    paddingBottom: insets.bottom + spacing.md,
  };
  return (
    <Stack gap="sm" style={[styles.bar, barStyle]}>
      {summary}
      <Row gap="md" align="stretch">
        {children}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
