import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

/**
 * @typedef {object} DatePickerProps Every date is a `YYYY-MM-DD` string.
 * @property {string} [value] Without it the calendar opens on today.
 * @property {string} [minimumDate]
 * @property {string} [maximumDate]
 * @property {string} locale iOS only: Android's dialog follows the phone's language.
 * @property {boolean} isDark iOS only: Android's dialog follows nativeAppearance.js.
 * @property {(date: string) => void} onChange
 * @property {() => void} onDismiss Android only: the inline calendar has nothing to dismiss.
 */

// parseISO reads a date without a time as local midnight. `new Date` would read it as UTC, and the
// calendar would show the previous day west of Greenwich.
const parseOptionalDate = (date) => (date ? parseISO(date) : undefined);

function getPickerOptions({ value, minimumDate, maximumDate, onChange }) {
  return {
    mode: 'date',
    value: parseOptionalDate(value) ?? new Date(),
    minimumDate: parseOptionalDate(minimumDate),
    maximumDate: parseOptionalDate(maximumDate),
    onValueChange: (_event, date) => onChange(format(date, 'yyyy-MM-dd')),
  };
}

/** @param {DatePickerProps} props */
export function InlineCalendar({ locale, isDark, ...props }) {
  return (
    <DateTimePicker
      {...getPickerOptions(props)}
      display="inline"
      locale={locale}
      themeVariant={isDark ? 'dark' : 'light'}
    />
  );
}

/**
 * Shows Android's date dialog while it is mounted. The library's component is not used, because it
 * opens the dialog again whenever a callback prop changes.
 * @param {DatePickerProps} props
 */
export function CalendarDialog({ onDismiss, ...props }) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({ ...getPickerOptions(props), onDismiss, onError: onDismiss }),
  );
  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss('date');
    };
  }, []);
  return null;
}

export const datePicker = Platform.select({
  ios: { Component: InlineCalendar, isInline: true },
  android: { Component: CalendarDialog, isInline: false },
});
