import { useTranslation } from 'react-i18next';
import { Badge, Card, KeyValue, Meter, Row, Stack, Text } from '../../../design-system';
import { formatMoney, isPositiveMoney } from '../../../utils';

/** The overdue amount by age. Nothing shows while nothing is overdue. */
export function AgeingCard({ ageing, credit }) {
  const { t } = useTranslation('dealers');
  if (!isPositiveMoney(credit.overdue)) {
    return null;
  }
  return (
    <Card>
      <Row justify="space-between" wrap>
        <Text variant="bodyStrong" role="heading">
          {t('ageing.title')}
        </Text>
        <Badge label={t('ageing.oldest', { count: credit.overdueDays })} tone="error" />
      </Row>
      {ageing.map(({ fromDays, toDays, amount }, index) => (
        <Stack key={fromDays} gap="xs">
          <KeyValue
            label={
              toDays
                ? t('ageing.range', { fromDays, toDays })
                : t('ageing.beyond', { count: fromDays - 1 })
            }
            amount={formatMoney(amount)}
            tone={isPositiveMoney(amount) ? undefined : 'secondary'}
          />
          {isPositiveMoney(amount) && (
            <Meter
              segments={[{ value: amount, tone: index === 0 ? 'warning' : 'error' }]}
              total={credit.overdue}
            />
          )}
        </Stack>
      ))}
    </Card>
  );
}
