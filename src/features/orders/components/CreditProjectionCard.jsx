import { useTranslation } from 'react-i18next';
import { Badge, Card, KeyValue, Meter, Row, Text } from '../../../design-system';
import { compareMoney, formatMoney, isPositiveMoney } from '../../../utils';

function getSegments({ outstanding, outstandingAfter, creditLimit, excess, increase }) {
  if (!isPositiveMoney(increase)) {
    return [{ value: outstandingAfter }];
  }
  const usedCredit = compareMoney(outstanding, creditLimit) < 0 ? outstanding : creditLimit;
  // These numbers set widths only, and are never shown.
  const addedWithinLimit = Number(outstandingAfter) - Number(excess) - Math.max(usedCredit, 0);
  return [
    { value: usedCredit },
    { value: addedWithinLimit, tone: 'primaryMuted' },
    { value: excess, tone: 'error' },
  ];
}

/** The dealer's credit now, and as it would be if the pending request were approved. */
export function CreditProjectionCard({ credit, title, afterLabel }) {
  const { t } = useTranslation('orders');
  const isOverLimit = isPositiveMoney(credit.excess);
  const isStillOver = compareMoney(credit.outstandingAfter, credit.creditLimit) > 0;
  return (
    <Card gap="sm">
      <Row justify="space-between" wrap>
        <Text variant="bodyStrong">{title}</Text>
        {isOverLimit && <Badge label={t('amountOver', { amount: credit.excess })} tone="error" />}
        {!isStillOver && <Badge label={t('withinLimit')} tone="success" />}
      </Row>
      <Meter segments={getSegments(credit)} total={credit.creditLimit} />
      <KeyValue label={t('outstandingNow')} amount={formatMoney(credit.outstanding)} />
      <KeyValue label={afterLabel} amount={formatMoney(credit.outstandingAfter)} />
      <KeyValue label={t('creditLimit')} amount={formatMoney(credit.creditLimit)} />
      {isPositiveMoney(credit.overdue) ? (
        <KeyValue
          label={t('overdueOldest', { count: credit.overdueDays })}
          amount={formatMoney(credit.overdue)}
          tone="error"
        />
      ) : (
        <KeyValue label={t('overdue')} value={t('none')} tone="success" />
      )}
      {credit.isSuspended && <Badge label={t('errors.dealerSuspended')} tone="error" />}
    </Card>
  );
}
