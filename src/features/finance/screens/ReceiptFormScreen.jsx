import { useTranslation } from 'react-i18next';
import {
  Card,
  ChoiceField,
  CodeField,
  FormScreen,
  MoneyField,
  useValidatedForm,
} from '../../../design-system';
import { getToday } from '../../../utils';
import { AccountCard, EntryDateField } from '../components/AccountFields';
import { useRecordReceipt } from '../hooks';
import { receiptSchema } from '../financeForms';

const METHODS = ['bankTransfer', 'acceptanceBill', 'cheque', 'cash', 'other'];

export function ReceiptFormScreen({ navigation, route }) {
  const { t } = useTranslation('finance');
  const form = useValidatedForm(receiptSchema, {
    dealerId: route.params.dealerId ?? null,
    amount: '',
    no: '',
    method: 'bankTransfer',
    date: getToday(),
  });
  const save = useRecordReceipt({
    successMessage: t('receipt.recorded'),
    onSuccess: () => navigation.goBack(),
  });
  return (
    <FormScreen title={t('recordReceipt')} form={form} write={save} submitLabel={t('actions.save')}>
      <AccountCard />
      <Card gap="lg">
        <MoneyField name="amount" label={t('receipt.amount')} />
        <CodeField name="no" label={t('receipt.number')} />
        <ChoiceField
          name="method"
          label={t('receipt.method')}
          options={METHODS.map((value) => ({ value, label: t(`methods.${value}`) }))}
        />
        <EntryDateField label={t('receipt.date')} />
      </Card>
    </FormScreen>
  );
}
