import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DealerField } from '../../../components/DealerPicker';
import { Card, DateField, KeyValue } from '../../../design-system';
import { formatMoney, getToday, isPositiveMoney, shiftDate } from '../../../utils';
import { useAccountQuery } from '../hooks';

/** The account of the form's `dealerId`, or undefined while there is none. */
const useChosenAccount = () => useAccountQuery(useWatch({ name: 'dealerId' })).data;

/** The form's `dealerId`, and the balance of the dealer once chosen. */
export function AccountCard() {
  const { t } = useTranslation('finance');
  const account = useChosenAccount();
  return (
    <Card>
      <DealerField initialRecords={[account]} />
      {account ? (
        <KeyValue label={t('totals.balance')} amount={formatMoney(account.ledgerBalance)} />
      ) : null}
      {isPositiveMoney(account?.overdue) && (
        <KeyValue label={t('totals.overdue')} amount={formatMoney(account.overdue)} tone="error" />
      )}
    </Card>
  );
}

/** The form's `date`, limited to the days that the dealer's ledger still accepts. */
export function EntryDateField({ label }) {
  const { t } = useTranslation('finance');
  const firstOpenDate = useChosenAccount()?.firstOpenDate;
  return (
    <DateField
      name="date"
      label={label}
      hint={firstOpenDate && t('closedThrough', { month: shiftDate(firstOpenDate, -1) })}
      minimumDate={firstOpenDate}
      maximumDate={getToday()}
    />
  );
}
