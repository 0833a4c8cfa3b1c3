import { ScrollView, StyleSheet } from 'react-native';
import { Icon } from '../basics/Icon';
import { Text } from '../basics/Text';
import { Touchable } from '../basics/Touchable';
import { useColors } from '../theme/ThemeProvider';
import { radius, spacing } from '../theme/tokens';

/** One pill. By default it is a radio; as a button that opens a sheet, give it a `trailingIcon`. */
export function Chip({
  label,
  count,
  isSelected,
  trailingIcon,
  role = 'radio',
  accessibilityLabel,
  onPress,
}) {
  const colors = useColors();
  const tone = isSelected ? 'onPrimary' : 'secondary';
  const fill = isSelected
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.surface, borderColor: colors.controlOutline };
  return (
    <Touchable
      role={role}
      label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : Boolean(isSelected)}
      onPress={onPress}
      hitSlop={spacing.xs}
      style={[styles.chip, fill]}
    >
      <Text
        variant={isSelected ? 'label' : 'bodySmall'}
        tone={tone}
        numberOfLines={trailingIcon ? 1 : undefined}
        style={styles.label}
      >
        {count ? `${label} ${count}` : label}
      </Text>
      {trailingIcon ? <Icon name={trailingIcon} size={16} tone={tone} /> : null}
    </Touchable>
  );
}

/** A scrolling row of `{value, label, count?}` options. It runs to the edges of a padded parent. */
export function FilterChips({ options, value, onChange, children }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      {children}
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          label={option.label}
          count={option.count}
          isSelected={(option.value ?? null) === (value ?? null)}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: 36,
    minWidth: 44,
    maxWidth: 260,
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
  scroller: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -spacing.lg,
    marginVertical: -spacing.xs,
  },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
