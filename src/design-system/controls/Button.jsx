import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { useIsOnline } from '../../api';
import { Icon } from '../basics/Icon';
import { Text } from '../basics/Text';
import { Touchable } from '../basics/Touchable';
import { useColors } from '../theme/ThemeProvider';
import { radius, spacing } from '../theme/tokens';

const TONES_BY_VARIANT = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  tonal: { background: 'primaryContainer', foreground: 'primary' },
  neutral: { background: 'neutralContainer', foreground: 'text' },
  danger: { background: 'errorContainer', foreground: 'error' },
  destructive: { background: 'error', foreground: 'onPrimary' },
  text: { foreground: 'primary' },
};
const DISABLED_TONES = { background: 'neutralContainer', foreground: 'neutral' };

/**
 * `variant` is a key of TONES_BY_VARIANT. `grow` is its share of a row (true is 1).
 * A button given the `write` that it sends is disabled offline and shows that write's progress.
 */
export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  isSmall,
  grow,
  write,
  isLoading = write?.isPending,
  isDisabled,
  accessibilityLabel = label,
  style,
}) {
  const colors = useColors();
  const isOnline = useIsOnline();
  if (!label) {
    throw new Error('Button needs a non-empty label');
  }
  const isUnavailable = Boolean(isDisabled || (write && !isOnline));
  const { background, foreground } = isUnavailable ? DISABLED_TONES : TONES_BY_VARIANT[variant];

  return (
    <Touchable
      label={accessibilityLabel}
      onPress={onPress}
      isDisabled={isUnavailable || Boolean(isLoading)}
      aria-busy={Boolean(isLoading)}
      hitSlop={isSmall ? spacing.xs : undefined}
      style={[
        styles.button,
        isSmall && styles.small,
        grow && { flex: Number(grow), paddingHorizontal: spacing.sm },
        { backgroundColor: colors[background] },
        style,
      ]}
    >
      {isLoading ? <ActivityIndicator size={16} color={colors[foreground]} aria-hidden /> : null}
      {icon && !isLoading ? <Icon name={icon} size={isSmall ? 16 : 18} tone={foreground} /> : null}
      <Text
        variant={isSmall ? 'label' : 'button'}
        tone={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs + spacing.xxs,
    minHeight: 50,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.button,
  },
  small: { minHeight: 36, paddingHorizontal: spacing.md + spacing.xxs, borderRadius: radius.pill },
  label: { flexShrink: 1 },
});
