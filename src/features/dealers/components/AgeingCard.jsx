import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge, Card, Meter, Row, Stack, Text } from '../../../design-system';
import { formatMoney, isPositiveMoney } from '../../../utils';

function AgeingBucket({ bucket, total, tone }) {
  const { t } = useTranslation('dealers');
  const { fromDays, toDays, amount } = bucket;
  return (
    <Stack gap="xxs" style={styles.bucket}>
      <Text variant="caption" tone="secondary">
        {toDays ? t('ageing.range', bucket) : t('ageing.beyond', { count: fromDays - 1 })}
      </Text>
      <Text variant="amount" tone={isPositiveMoney(amount) ? 'text' : 'secondary'}>
        {formatMoney(amount)}
      </Text>
      <Meter segments={[{ value: amount, tone }]} total={total} />
    </Stack>
  );
}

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
      <Row gap="lg" rowGap="md" align="flex-start" wrap>
        {ageing.map((bucket, index) => (
          <AgeingBucket
            key={bucket.fromDays}
            bucket={bucket}
            total={credit.overdue}
            tone={index === 0 ? 'warning' : 'error'}
          />
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  bucket: { flexGrow: 1, flexBasis: '40%' },
});
