import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import * as yup from 'yup';
import { useIsOnline } from '../../../api';
import { CustomerField } from '../../../components/CustomerPicker';
import {
  Callout,
  Card,
  createSubmitHandler,
  FormLoader,
  FormScreen,
  MultilineField,
  useValidatedForm,
} from '../../../design-system';
import { Route } from '../../../routes';
import {
  createChoiceRule,
  createNoteRule,
  createTextRule,
  getToday,
  joinNames,
  shiftDate,
} from '../../../utils';
import { DeliveryFields } from '../components/DeliveryFields';
import { LinesEditor } from '../components/LinesEditor';
import { OverLimitCallout } from '../components/OverLimitCallout';
import { QuoteSummary } from '../components/QuoteSummary';
import { useOrderFormQuery, useSaveDraft, useSubmitOrder } from '../hooks';
import { createFormLine, linesRule, toFormLine } from '../orderForm';
import { useQuote } from '../useQuote';

const DEFAULT_LEAD_DAYS = 7;

const schema = yup.object({
  lines: linesRule,
  deliveryAddress: createTextRule({ max: 200 }),
  requestedDate: createChoiceRule(),
  customerId: createChoiceRule({ isOptional: true }),
  reason: createNoteRule(),
});

function toOrderValues({ source, lines, addresses }, { isDraft, product }) {
  const keepsDate = isDraft && source.requestedDate >= getToday();
  return {
    lines: product ? [createFormLine(product)] : lines.map(toFormLine),
    deliveryAddress: source?.deliveryAddress ?? addresses[0] ?? '',
    requestedDate: keepsDate ? source.requestedDate : shiftDate(getToday(), DEFAULT_LEAD_DAYS),
    customerId: source?.customerId ?? null,
    reason: isDraft ? source.reason : '',
  };
}

function FormNotices({ credit, unavailableProductNames }) {
  const { t } = useTranslation('orders');
  return (
    <>
      {credit.isSuspended && <Callout tone="error" message={t('suspendedNotice')} />}
      {unavailableProductNames.length > 0 && (
        <Callout
          tone="warning"
          title={t('noLongerOnOffer')}
          message={joinNames(unavailableProductNames)}
        />
      )}
    </>
  );
}

function OrderForm({ title, draftId, product, formData }) {
  const { t } = useTranslation('orders');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const form = useValidatedForm(
    schema,
    toOrderValues(formData, { isDraft: Boolean(draftId), product }),
  );
  const openOrder = ({ id }) => navigation.popTo(Route.OrderDetail, { id });
  const saveDraft = useSaveDraft({ successMessage: t('draftSaved'), onSuccess: openOrder });
  const submit = useSubmitOrder({
    successMessage: ({ status }) => t(status === 'confirmed' ? 'orderConfirmed' : 'sentForReview'),
    onSuccess: openOrder,
  });
  const quote = useQuote({ form, name: 'lines', write: submit });
  const credit = quote.data?.credit ?? formData.credit;
  const sourceCustomer = { id: formData.source?.customerId, name: formData.source?.customerName };
  const isOverLimit = Boolean(quote.data?.isOverLimit);

  const saveDraftAction = {
    icon: 'content-save-outline',
    label: t('saveDraft'),
    isDisabled: !isOnline || saveDraft.isPending || submit.isPending,
    onPress: createSubmitHandler({
      form,
      write: saveDraft,
      toVariables: (values) => ({ ...values, id: draftId }),
    }),
  };
  const creditCaption = isOverLimit
    ? t('overTheLimit', { amount: credit.excess })
    : t('creditAvailable', { amount: credit.available });

  return (
    <FormScreen
      title={title}
      subtitle={draftId && formData.source.no}
      actions={[saveDraftAction]}
      form={form}
      write={submit}
      toVariables={(values) => ({
        ...values,
        id: draftId,
        reason: isOverLimit ? values.reason : '',
        expectedTotal: quote.data?.total,
      })}
      submitLabel={t(isOverLimit ? 'requestApproval' : 'submitOrder')}
      isSubmitDisabled={quote.blocksSubmit || saveDraft.isPending || credit.isSuspended}
      summary={
        <QuoteSummary
          quote={quote}
          label={t('totalWithTax')}
          caption={creditCaption}
          captionTone={isOverLimit ? 'warning' : 'secondary'}
        />
      }
      hasOwnScroll
    >
      <LinesEditor name="lines" quote={quote} header={<FormNotices {...formData} />}>
        {isOverLimit && <OverLimitCallout credit={credit} reviewer={quote.data.reviewer} />}
        <DeliveryFields addresses={formData.addresses}>
          {formData.hasCustomers && <CustomerField initialRecords={[sourceCustomer]} isOptional />}
        </DeliveryFields>
        {isOverLimit && (
          <Card>
            <MultilineField
              name="reason"
              label={t('overLimitReason')}
              placeholder={t('overLimitReasonHint')}
              isOptional
            />
          </Card>
        )}
      </LinesEditor>
    </FormScreen>
  );
}

export function OrderFormScreen({ route }) {
  const { t } = useTranslation('orders');
  const { id, reorderId, product } = route.params;
  const title = t(id ? 'draftOrder' : 'newOrder');
  const query = useOrderFormQuery(id ?? reorderId);
  return (
    <FormLoader title={title} queries={[query]}>
      {(formData) => <OrderForm title={title} draftId={id} product={product} formData={formData} />}
    </FormLoader>
  );
}
