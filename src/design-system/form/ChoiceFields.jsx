import { useEffect } from 'react';
import { useFormContext } from 'react-hook-form';
import { useLatestRef } from '../../hooks';
import { Row } from '../basics/Layout';
import { Chip } from '../controls/Chips';
import { NativePicker } from '../controls/NativePicker';
import { OptionSheet } from '../sheets/ChoiceSheets';
import { useSheet } from '../sheets/useSheet';
import { ChooserField, FieldFrame } from './FieldFrame';
import { useField } from './useField';

/** Fills an empty field with `soleValue`, when there is one, without making the form dirty. */
export function usePreselection(name, soleValue, onPreselect) {
  const { getValues, setValue } = useFormContext();
  const onPreselectRef = useLatestRef(onPreselect);
  useEffect(() => {
    const current = getValues(name);
    if (soleValue !== undefined && (current ?? '').length === 0) {
      setValue(name, Array.isArray(current) ? [soleValue] : soleValue);
      onPreselectRef.current?.();
    }
  }, [name, soleValue, getValues, setValue, onPreselectRef]);
}

function useOptionField(name, options, isOptional) {
  const field = useField(name);
  usePreselection(name, options.length === 1 && !isOptional ? options[0].value : undefined);
  return field;
}

/** Two to five `{value, label}` options, all in view. `onSelect(value)` runs before the change. */
export function ChoiceField({ name, options, onSelect, ...frame }) {
  const field = useOptionField(name, options, frame.isOptional);
  return (
    <FieldFrame error={field.error} {...frame}>
      <Row wrap role="radiogroup" aria-label={frame.label}>
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            label={option.label}
            isSelected={option.value === field.value}
            onPress={() => {
              onSelect?.(option.value);
              field.onChange(option.value);
            }}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}

/** `{value, label, description?}` options in a sheet. */
export function SelectField({ name, options, ...chooserProps }) {
  const field = useOptionField(name, options, chooserProps.isOptional);
  const sheet = useSheet();
  return (
    <>
      <ChooserField
        text={options.find((option) => option.value === field.value)?.label}
        error={field.error}
        onPress={sheet.open}
        onClear={() => field.onChange(null)}
        {...chooserProps}
      />
      <OptionSheet
        sheet={sheet}
        title={chooserProps.label}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </>
  );
}

/** `{value, label}` options with string values, in the platform's own picker. */
export function PickerField({ name, options, placeholder, isDisabled, ...frame }) {
  const field = useOptionField(name, options, frame.isOptional);
  return (
    <FieldFrame error={field.error} {...frame}>
      <NativePicker
        label={frame.label}
        options={options}
        value={field.value}
        onChange={field.onChange}
        placeholder={placeholder}
        isOptional={frame.isOptional}
        isDisabled={isDisabled}
        hasError={Boolean(field.error)}
      />
    </FieldFrame>
  );
}
