import { StyleSheet, View } from 'react-native';
import { Icon } from '../basics/Icon';
import { Row } from '../basics/Layout';
import { Text } from '../basics/Text';
import { OptionalTouchable } from '../basics/Touchable';
import { useColors } from '../theme/ThemeProvider';
import { MIN_TOUCH_SIZE, spacing } from '../theme/tokens';

/**
 * A label with a `value` (text) or an `amount`. `dotTone` makes it a Meter's legend entry.
 * With `onPress` it is a link, ending in `actionIcon`.
 */
export function KeyValue({
  label,
  value,
  amount,
  tone,
  dotTone,
  onPress,
  actionIcon = 'chevron-right',
}) {
  const colors = useColors();
  const shownValue = amount ?? value ?? '';
  return (
    <OptionalTouchable onPress={onPress} style={[styles.row, onPress && styles.link]}>
      <Row align="flex-start" style={amount ? styles.amountLabel : styles.label}>
        {dotTone ? <View style={[styles.dot, { backgroundColor: colors[dotTone] }]} /> : null}
        <Text tone="secondary" style={styles.shrink}>
          {label}
        </Text>
      </Row>
      <Row gap="xs" justify="flex-end" grow={!amount}>
        <Text
          variant={amount ? 'amount' : 'bodyStrong'}
          tone={tone ?? (onPress ? 'primary' : 'text')}
          align="right"
          style={styles.shrink}
        >
          {shownValue === '' ? '—' : shownValue}
        </Text>
        {onPress ? <Icon name={actionIcon} size={16} tone="primary" /> : null}
      </Row>
    </OptionalTouchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  // A full touch target that takes no more room than a plain row.
  link: { minHeight: MIN_TOUCH_SIZE, paddingVertical: spacing.md, marginVertical: -spacing.md },
  label: { maxWidth: '50%' },
  amountLabel: { flex: 1 },
  shrink: { flexShrink: 1 },
  dot: { width: 10, height: 10, borderRadius: 5, marginTop: 5 },
});
