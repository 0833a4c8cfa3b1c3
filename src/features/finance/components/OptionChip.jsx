import { Chip, OptionSheet, useSheet } from '../../../design-system';

/** A filter chip that opens its `options` in a sheet. A `value` of null means no filter. */
export function OptionChip({ title, allLabel, options, value, onChange }) {
  const sheet = useSheet();
  return (
    <>
      <Chip
        role="button"
        label={options.find((option) => option.value === value)?.label ?? allLabel}
        isSelected={value !== null}
        trailingIcon="chevron-down"
        onPress={sheet.open}
      />
      <OptionSheet
        sheet={sheet}
        title={title}
        options={[{ value: null, label: allLabel }, ...options]}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
