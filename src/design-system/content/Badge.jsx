import { StyleSheet, View } from 'react-native';
import { formatCappedCount } from '../../utils';
import { Text } from '../basics/Text';
import { useColors, useToneColors } from '../theme/ThemeProvider';
import { radius, spacing } from '../theme/tokens';

/** A pill that names a state. On a HeadlineCard, use the tone 'onGradient'. */
export function Badge({ label, tone = 'neutral' }) {
  const { background } = useToneColors(tone);
  return (
    <View style={styles.badgeRow}>
      <View style={[styles.badge, { backgroundColor: background }]}>
        <Text variant="badge" tone={tone}>
          {label}
        </Text>
      </View>
    </View>
  );
}

/** A red count, hidden at zero. The control that it marks puts the count in its own label. */
export function CountBadge({ count, style }) {
  const colors = useColors();
  if (!count) {
    return null;
  }
  return (
    <View
      aria-hidden
      style={[styles.count, { backgroundColor: colors.count, borderColor: colors.surface }, style]}
    >
      <Text variant="badge" tone="onCount" allowFontScaling={false} numberOfLines={1}>
        {formatCappedCount(count)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  // The outer row keeps the pill as narrow as its label in a column.
  badgeRow: { flexDirection: 'row', maxWidth: '100%' },
  badge: {
    flexShrink: 1,
    borderRadius: radius.field,
    paddingHorizontal: spacing.sm + 1,
    paddingVertical: spacing.xs,
  },
  count: {
    minWidth: 22,
    height: 22,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
