import { useTranslation } from 'react-i18next';
import { DateField, Stack, SuggestionChips } from '../../../design-system';
import { getPeriodEnd } from '../periods';

/** The `validTo` of a period from `startDate`: a date, or one tap on one of `monthCounts`. */
export function EndDateField({ label, startDate, monthCounts }) {
  const { t } = useTranslation('prices');

  const describeLength = (monthCount) =>
    monthCount % 12
      ? t('monthCount', { count: monthCount })
      : t('yearCount', { count: monthCount / 12 });

  const options = monthCounts.map((monthCount) => ({
    value: getPeriodEnd(startDate, monthCount),
    label: describeLength(monthCount),
  }));
  return (
    <Stack gap="sm">
      <DateField name="validTo" label={label} minimumDate={startDate} />
      <SuggestionChips name="validTo" label={t('periodLength')} options={options} />
    </Stack>
  );
}
