import { useTranslation } from 'react-i18next';
import { Callout, KeyValue, Meter, Stack } from '../../../design-system';
import { formatMoney, isPositiveMoney } from '../../../utils';
import { chooseBalanceTone } from './CreditBreakdown';

/** Today's position under `creditLimit`. `preview` is the server's `{availableAfter, excess}`. */
export function LimitOutcome({ credit, creditLimit, preview }) {
  const { t } = useTranslation('dealers');
  const isBelowOutstanding = isPositiveMoney(preview?.excess);
  return (
    <>
      <Meter
        segments={[{ value: credit.outstanding, tone: isBelowOutstanding ? 'error' : 'primary' }]}
        total={creditLimit}
      />
      <Stack gap="sm">
        <KeyValue label={t('credit.outstanding')} amount={formatMoney(credit.outstanding)} />
        {isPositiveMoney(credit.overdue) && (
          <KeyValue
            label={t('terms.overdue', { count: credit.overdueDays })}
            amount={formatMoney(credit.overdue)}
            tone="error"
          />
        )}
        <KeyValue
          label={t('terms.availableAfter')}
          amount={formatMoney(preview?.availableAfter)}
          tone={preview && chooseBalanceTone(preview.availableAfter)}
        />
      </Stack>
      {isBelowOutstanding && (
        <Callout
          tone="warning"
          title={t('terms.belowOutstanding', { amount: preview.excess })}
          message={t('terms.belowOutstandingHint')}
        />
      )}
    </>
  );
}
