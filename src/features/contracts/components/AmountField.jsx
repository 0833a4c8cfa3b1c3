import { useEffect, useRef } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Callout, MoneyField, Stack } from '../../../design-system';
import { useDebouncedValue } from '../../../hooks';
import { isBlank, isPositiveMoney, parseMoneyInput } from '../../../utils';
import { describeDifference } from '../contractContent';
import { useContractQuoteQuery } from '../hooks';

/** Keeps `amount` equal to the orders' sum until the user types another amount. */
function useAmountPrefill(ordersTotal, initialOrdersTotal) {
  const { getValues, setValue } = useFormContext();
  const previousTotalRef = useRef(initialOrdersTotal);
  useEffect(() => {
    if (ordersTotal === undefined) {
      return;
    }
    const amount = getValues('amount');
    if (isBlank(amount) || parseMoneyInput(amount).value === previousTotalRef.current) {
      setValue('amount', ordersTotal, { shouldValidate: true });
    }
    previousTotalRef.current = ordersTotal;
  }, [ordersTotal, getValues, setValue]);
}

function DifferenceCallout({ orderIds, amount }) {
  const { t } = useTranslation('contracts');
  const { data: quote } = useContractQuoteQuery(orderIds, amount);
  const message = quote && describeDifference(quote.difference, t);
  return message ? <Callout tone="warning" message={message} /> : null;
}

/** `ordersTotal` is the server's sum of `orderIds`, and undefined until it is known. */
export function AmountField({ orderIds, ordersTotal, initialOrdersTotal }) {
  const { t } = useTranslation('contracts');
  const text = useWatch({ name: 'amount' });
  const isSettled = useDebouncedValue(text) === text;
  const amount = parseMoneyInput(text).value;
  const isComparable = isSettled && ordersTotal && amount && isPositiveMoney(amount);
  useAmountPrefill(ordersTotal, initialOrdersTotal);

  return (
    <Stack gap="sm">
      <MoneyField
        name="amount"
        label={t('amount')}
        hint={ordersTotal ? t('ordersTotalHint', { amount: ordersTotal }) : t('amountHint')}
      />
      {isComparable && amount !== ordersTotal ? (
        <DifferenceCallout orderIds={orderIds} amount={amount} />
      ) : null}
    </Stack>
  );
}
