import { useTranslation } from 'react-i18next';
import { describeTermDays } from '../../../components/describeTermDays';
import { Badge, Card, Headline, KeyValue, Meter, Stack } from '../../../design-system';
import { compareMoney, formatMoney, isPositiveMoney } from '../../../utils';

const TONES_BY_DEBT = { overdue: 'error', notYetDue: 'primary', notInvoiced: 'primaryMuted' };

export const chooseBalanceTone = (amount) => (compareMoney(amount, '0') < 0 ? 'error' : undefined);

/** Available credit, and what the rest of the limit is used by. */
export function CreditBreakdown({ credit }) {
  const { t } = useTranslation('dealers');
  const debts = Object.entries(TONES_BY_DEBT).map(([key, tone]) => ({
    key,
    tone,
    value: credit[key],
  }));
  return (
    <Card>
      <Headline
        label={t('credit.available')}
        value={formatMoney(credit.available)}
        tone={chooseBalanceTone(credit.available)}
        badge={<Badge label={describeTermDays(credit.termDays)} />}
      />
      <Meter segments={debts} total={credit.creditLimit} />
      <Stack gap="sm">
        {debts.map(({ key, tone, value }) => (
          <KeyValue
            key={key}
            label={t(`credit.${key}`)}
            amount={formatMoney(value)}
            dotTone={tone}
            tone={key === 'overdue' && isPositiveMoney(value) ? 'error' : undefined}
          />
        ))}
        {isPositiveMoney(credit.prepaid) && (
          <KeyValue
            label={t('credit.prepaid')}
            amount={formatMoney(credit.prepaid)}
            tone="success"
          />
        )}
        <KeyValue label={t('credit.limit')} amount={formatMoney(credit.creditLimit)} />
      </Stack>
    </Card>
  );
}
