import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from 'react-native-paper';
import { useServices } from '../../services/context';
import { formatWeekdayDate, getToday } from '../../utils';
import { Button } from '../controls/Button';
import { Sheet } from '../sheets/Sheet';
import { useSheet } from '../sheets/useSheet';
import { ChooserField } from './FieldFrame';
import { useField } from './useField';

function clampDate(date, minimumDate, maximumDate) {
  if (minimumDate && date < minimumDate) {
    return minimumDate;
  }
  return maximumDate && date > maximumDate ? maximumDate : date;
}

// An inline picker reports every turn of its month wheel, so the choice waits for Done.
function InlineDatePicker({ Picker, value, onChange, ...pickerProps }) {
  const { t } = useTranslation();
  const [draft, setDraft] = useState(value);
  return (
    <>
      <Picker value={draft} onChange={setDraft} {...pickerProps} />
      <Button label={t('actions.done')} onPress={() => onChange(draft)} />
    </>
  );
}

/** A 'YYYY-MM-DD' date bound to `name`, within `minimumDate` and `maximumDate`. */
export function DateField({ name, minimumDate, maximumDate, ...chooserProps }) {
  const { t, i18n } = useTranslation();
  const { Component: Picker, isInline } = useServices().datePicker;
  const { dark } = useTheme();
  const field = useField(name);
  const sheet = useSheet();

  const pickerProps = {
    value: clampDate(field.value || getToday(), minimumDate, maximumDate),
    minimumDate: minimumDate || undefined,
    maximumDate: maximumDate || undefined,
    locale: i18n.language,
    isDark: dark,
    onDismiss: sheet.close,
    onChange: (date) => {
      sheet.close();
      field.onChange(date);
    },
  };

  return (
    <>
      <ChooserField
        icon="calendar-blank-outline"
        text={field.value ? formatWeekdayDate(field.value) : ''}
        placeholder={t('form.chooseDate')}
        error={field.error}
        onPress={sheet.open}
        onClear={() => field.onChange(null)}
        {...chooserProps}
      />
      {isInline ? (
        <Sheet sheet={sheet} title={chooserProps.label}>
          <InlineDatePicker Picker={Picker} {...pickerProps} />
        </Sheet>
      ) : (
        sheet.isOpen && <Picker {...pickerProps} />
      )}
    </>
  );
}
