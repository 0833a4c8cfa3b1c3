import { StyleSheet } from 'react-native';
import { Icon } from '../basics/Icon';
import { Text } from '../basics/Text';
import { OptionalTouchable } from '../basics/Touchable';
import { MIN_TOUCH_SIZE, spacing } from '../theme/tokens';

/** Text that opens something. Without `onPress` it is plain text. */
export function Link({ label, icon, onPress, hasChevron = true, tone = 'primary' }) {
  const textTone = onPress ? tone : 'text';
  return (
    <OptionalTouchable label={label} onPress={onPress} style={styles.link}>
      {icon ? <Icon name={icon} size={16} tone={textTone} /> : null}
      <Text variant="bodyStrong" tone={textTone} style={styles.label}>
        {label}
      </Text>
      {onPress && hasChevron ? <Icon name="chevron-right" size={16} tone={tone} /> : null}
    </OptionalTouchable>
  );
}

const styles = StyleSheet.create({
  // A full touch target that takes the room of one line.
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: spacing.md,
    marginVertical: -spacing.md,
  },
  label: { flexShrink: 1 },
});
