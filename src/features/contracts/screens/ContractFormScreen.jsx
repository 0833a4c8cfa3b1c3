import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as yup from 'yup';
import { DealerField } from '../../../components/DealerPicker';
import { ReviewerNotice } from '../../../components/ReviewerNotice';
import {
  Callout,
  Card,
  CodeField,
  FormLoader,
  FormScreen,
  Link,
  MultilineField,
  useValidatedForm,
} from '../../../design-system';
import { Route } from '../../../routes';
import {
  createChoiceRule,
  createListRule,
  createMoneyRule,
  createNoteRule,
  createReasonRule,
  createTextRule,
  joinNames,
} from '../../../utils';
import { AmountField } from '../components/AmountField';
import { LinkedOrdersField } from '../components/LinkedOrdersField';
import { useContractFormQuery, useContractQuoteQuery, useSubmitContract } from '../hooks';

const EMPTY_FORM_DATA = { dealer: null, source: null, orders: [], unavailableOrderNumbers: [] };

const schema = yup.object({
  dealerId: createChoiceRule(),
  orderIds: createListRule({ max: 100 }),
  no: createTextRule({ max: 40 }),
  amount: createMoneyRule(),
  paymentClause: createReasonRule(),
  note: createNoteRule(),
});

function ContractForm({ formData, onSaved }) {
  const { t } = useTranslation('contracts');
  // A refetch after sending would report this contract's own orders as unavailable.
  const [{ dealer, source, orders, unavailableOrderNumbers }] = useState(formData);
  const form = useValidatedForm(schema, {
    dealerId: dealer?.id ?? null,
    orderIds: orders.map((order) => order.id),
    no: source?.no ?? '',
    amount: source?.amount ?? '',
    paymentClause: source?.paymentClause ?? '',
    note: source?.note ?? '',
  });
  const [dealerId, orderIds] = useWatch({ control: form.control, name: ['dealerId', 'orderIds'] });
  const quoteQuery = useContractQuoteQuery(orderIds);
  const submit = useSubmitContract({ successMessage: t('sent'), onSuccess: onSaved });
  // Until the sum arrives, the amount may still be that of the previous orders.
  const isSumMissing = orderIds.length > 0 && !quoteQuery.data;

  function clearOrdersOfOtherDealer(selectedDealer) {
    if (selectedDealer.id !== dealerId) {
      form.setValue('orderIds', []);
    }
  }

  return (
    <FormScreen
      title={t('newContract')}
      form={form}
      write={submit}
      toVariables={({ dealerId: _dealerId, ...body }) => body}
      submitLabel={t('actions.submitForReview')}
      isSubmitDisabled={isSumMissing}
    >
      {unavailableOrderNumbers.length > 0 && (
        <Callout
          tone="warning"
          message={t('ordersUnavailable', { numbers: joinNames(unavailableOrderNumbers) })}
        />
      )}
      <Card gap="lg">
        <DealerField initialRecords={[dealer]} onSelect={clearOrdersOfOtherDealer} />
        <LinkedOrdersField dealerId={dealerId} initialOrders={orders} />
        {isSumMissing && quoteQuery.isError ? (
          <Callout tone="error" message={t('sumFailed')}>
            <Link label={t('actions.retry')} tone="error" onPress={() => quoteQuery.refetch()} />
          </Callout>
        ) : null}
      </Card>
      <Card gap="lg">
        <CodeField name="no" label={t('contractNumber')} autoCapitalize="characters" />
        <AmountField
          orderIds={orderIds}
          ordersTotal={quoteQuery.data?.ordersTotal}
          initialOrdersTotal={source?.ordersTotal}
        />
        <MultilineField
          name="paymentClause"
          label={t('paymentClause')}
          placeholder={t('paymentClauseHint')}
        />
        <MultilineField name="note" label={t('note')} isOptional />
      </Card>
      <ReviewerNotice />
    </FormScreen>
  );
}

export function ContractFormScreen({ navigation, route }) {
  const { t } = useTranslation('contracts');
  const query = useContractFormQuery(route.params);
  const openContract = ({ id }) => navigation.replace(Route.ContractDetail, { id });
  return (
    <FormLoader title={t('newContract')} queries={[query]}>
      {(formData = EMPTY_FORM_DATA) => <ContractForm formData={formData} onSaved={openContract} />}
    </FormLoader>
  );
}
