import { useTranslation } from 'react-i18next';
import {
  Callout,
  Card,
  ChoiceField,
  FormScreen,
  MoneyField,
  MultilineField,
  useValidatedForm,
} from '../../../design-system';
import { getToday } from '../../../utils';
import { AccountCard, EntryDateField } from '../components/AccountFields';
import { usePostAdjustment } from '../hooks';
import { adjustmentSchema } from '../financeForms';

const DIRECTIONS = ['credit', 'debit'];

const toAdjustmentBody = ({ direction, amount, ...fields }) => ({
  ...fields,
  amount: direction === 'credit' ? `-${amount}` : amount,
});

export function AdjustmentFormScreen({ navigation, route }) {
  const { t } = useTranslation('finance');
  const form = useValidatedForm(adjustmentSchema, {
    dealerId: route.params.dealerId ?? null,
    direction: null,
    amount: '',
    reason: '',
    date: getToday(),
  });
  const save = usePostAdjustment({
    successMessage: t('adjustment.posted'),
    onSuccess: () => navigation.goBack(),
  });
  return (
    <FormScreen
      title={t('adjust')}
      form={form}
      write={save}
      toVariables={toAdjustmentBody}
      submitLabel={t('adjustment.submit')}
    >
      <AccountCard />
      <Card gap="lg">
        <ChoiceField
          name="direction"
          label={t('adjustment.direction')}
          options={DIRECTIONS.map((value) => ({ value, label: t(`adjustment.${value}`) }))}
        />
        <MoneyField name="amount" label={t('adjustment.amount')} />
        <MultilineField name="reason" label={t('form.reason')} placeholder={t('reasonIsShown')} />
        <EntryDateField label={t('adjustment.date')} />
      </Card>
      <Callout icon="lock-outline" message={t('adjustment.isFinal')} />
    </FormScreen>
  );
}
