import { useTranslation } from 'react-i18next';
import { Chip, RecordPickerSheet, useSheet } from '../design-system';

/**
 * A chip that narrows a list to one record; give it to PagedList as `filter.children`. `value` is
 * the `{id, name}` of that record or null, and a tap on a chosen one clears it. Other props go to
 * RecordPickerSheet.
 */
export function RecordFilterChip({ label, value, onChange, ...pickerProps }) {
  const { t } = useTranslation();
  const sheet = useSheet();
  return (
    <>
      <Chip
        role="button"
        label={value?.name ?? label}
        accessibilityLabel={value ? t('form.clearField', { label: value.name }) : label}
        isSelected={Boolean(value)}
        trailingIcon={value ? 'close' : 'chevron-down'}
        onPress={value ? () => onChange(null) : sheet.open}
      />
      <RecordPickerSheet
        sheet={sheet}
        title={label}
        onSelect={(record) => onChange(record)}
        {...pickerProps}
      />
    </>
  );
}
