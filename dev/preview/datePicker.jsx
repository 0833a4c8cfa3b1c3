import { radius, spacing, useColors } from '../../src/design-system';

const LABELS_BY_LOCALE = { en: 'Date', zh: '日期' };

function DateInput({ value, minimumDate, maximumDate, locale, isDark, onChange }) {
  const colors = useColors();
  const style = {
    padding: spacing.md,
    border: `1px solid ${colors.controlOutline}`,
    borderRadius: radius.field,
    background: colors.surface,
    color: colors.text,
    colorScheme: isDark ? 'dark' : 'light',
    font: '16px PlusJakartaSans-Regular',
  };
  return (
    <input
      type="date"
      aria-label={LABELS_BY_LOCALE[locale]}
      defaultValue={value}
      min={minimumDate}
      max={maximumDate}
      onChange={({ target }) => target.value && onChange(target.value)}
      style={style}
    />
  );
}

export const datePicker = { Component: DateInput, isInline: true };
