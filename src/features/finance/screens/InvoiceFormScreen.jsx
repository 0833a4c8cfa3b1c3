import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Card,
  CodeField,
  FormScreen,
  KeyValue,
  RecordField,
  useValidatedForm,
} from '../../../design-system';
import { formatMoney, getToday, joinParts } from '../../../utils';
import { EntryDateField } from '../components/AccountFields';
import { ShipmentsField } from '../components/ShipmentsField';
import {
  UNINVOICED_DEALER_SOURCE,
  useAccountQuery,
  useInvoiceQuoteQuery,
  useRecordInvoice,
} from '../hooks';
import { invoiceSchema } from '../financeForms';

function QuoteSummary() {
  const { t } = useTranslation('finance');
  const quote = useInvoiceQuoteQuery(useWatch({ name: 'shipmentIds' })).data;
  return (
    <>
      <KeyValue label={t('totals.tax')} amount={formatMoney(quote?.taxAmount)} tone="secondary" />
      <KeyValue label={t('invoice.amount')} amount={formatMoney(quote?.amount)} />
    </>
  );
}

export function InvoiceFormScreen({ navigation, route }) {
  const { t } = useTranslation('finance');
  const form = useValidatedForm(invoiceSchema, {
    dealerId: route.params.dealerId ?? null,
    no: '',
    date: getToday(),
    shipmentIds: [],
  });
  const dealerId = useWatch({ control: form.control, name: 'dealerId' });
  const account = useAccountQuery(dealerId).data;
  const save = useRecordInvoice({
    successMessage: t('invoice.recorded'),
    onSuccess: () => navigation.goBack(),
  });

  const describeDealer = ({ name, shipmentCount, amount }) => ({
    avatarName: name,
    title: name,
    subtitle: joinParts(t('shipmentCount', { count: shipmentCount }), formatMoney(amount)),
  });

  return (
    <FormScreen
      title={t('recordInvoice')}
      form={form}
      write={save}
      toVariables={({ no, date, shipmentIds }) => ({ no, date, shipmentIds })}
      submitLabel={t('actions.save')}
      isSubmitDisabled={!dealerId}
      summary={dealerId ? <QuoteSummary /> : null}
    >
      <Card gap="lg">
        <RecordField
          name="dealerId"
          label={t('dealer')}
          hint={dealerId ? undefined : t('invoice.dealerHint')}
          source={UNINVOICED_DEALER_SOURCE}
          describeRecord={describeDealer}
          initialRecords={[account]}
          empty={{ icon: 'check-all', message: t('invoice.allInvoiced') }}
        />
        <CodeField name="no" label={t('invoice.number')} />
        <EntryDateField label={t('invoice.date')} />
      </Card>
      {dealerId ? <ShipmentsField key={dealerId} dealerId={dealerId} /> : null}
    </FormScreen>
  );
}
