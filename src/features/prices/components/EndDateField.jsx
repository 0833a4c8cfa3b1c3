import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chip, DateField, Row, Stack } from '../../../design-system';
import { getPeriodEnd } from '../periods';

/** The `validTo` of a period from `startDate`: a date, or one tap on one of `monthCounts`. */
export function EndDateField({ label, startDate, monthCounts }) {
  const { t } = useTranslation('prices');
  const { setValue } = useFormContext();
  const validTo = useWatch({ name: 'validTo' });
  const describeLength = (monthCount) =>
    monthCount % 12
      ? t('monthCount', { count: monthCount })
      : t('yearCount', { count: monthCount / 12 });

  return (
    <Stack gap="sm">
      <DateField name="validTo" label={label} minimumDate={startDate} />
      <Row wrap role="radiogroup" aria-label={t('periodLength')}>
        {monthCounts.map((monthCount) => {
          const endDate = getPeriodEnd(startDate, monthCount);
          return (
            <Chip
              key={monthCount}
              label={describeLength(monthCount)}
              isSelected={validTo === endDate}
              onPress={() =>
                setValue('validTo', endDate, { shouldDirty: true, shouldValidate: true })
              }
            />
          );
        })}
      </Row>
    </Stack>
  );
}
