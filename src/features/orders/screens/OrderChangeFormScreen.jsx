import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import * as yup from 'yup';
import { ReviewerNotice } from '../../../components/ReviewerNotice';
import { useProcessQuery } from '../../../components/useProcessQuery';
import {
  Callout,
  Card,
  FormLoader,
  FormScreen,
  MultilineField,
  useValidatedForm,
} from '../../../design-system';
import { Route } from '../../../routes';
import { compareMoney, createReasonRule, formatMoney, joinParts } from '../../../utils';
import { LinesEditor } from '../components/LinesEditor';
import { QuoteSummary } from '../components/QuoteSummary';
import { useOrderQuery, useRequestChange } from '../hooks';
import { linesRule, toFormLine } from '../orderForm';
import { useQuote } from '../useQuote';

const schema = yup.object({ newLines: linesRule, reason: createReasonRule() });

function OrderChangeForm({ order, previousChange }) {
  const { t } = useTranslation('orders');
  const navigation = useNavigation();
  const form = useValidatedForm(schema, {
    newLines: (previousChange?.newLines ?? order.lines).map(toFormLine),
    reason: previousChange?.reason ?? '',
  });
  const submit = useRequestChange({
    successMessage: t('sentForReview'),
    onSuccess: () => navigation.popTo(Route.OrderDetail, { id: order.id }),
  });
  const quote = useQuote({ form, name: 'newLines', orderId: order.id, write: submit });
  const credit = quote.data?.credit;
  const caption = joinParts(
    t('was', { amount: order.total }),
    credit &&
      compareMoney(credit.increase, '0') !== 0 &&
      formatMoney(credit.increase, { isSigned: true }),
  );

  return (
    <FormScreen
      title={t('changeOrder')}
      subtitle={order.no}
      form={form}
      write={submit}
      toVariables={(values) => ({ ...values, orderId: order.id, expectedTotal: quote.data?.total })}
      submitLabel={t('requestChange')}
      isSubmitDisabled={quote.blocksSubmit}
      summary={<QuoteSummary quote={quote} label={t('newTotal')} caption={caption} />}
      hasOwnScroll
    >
      <LinesEditor name="newLines" quote={quote}>
        {quote.data?.isOverLimit && (
          <Callout tone="warning" title={t('overYourLimit', { amount: credit.excess })} />
        )}
        <Card>
          <MultilineField name="reason" label={t('form.reason')} hint={t('changePriceHint')} />
        </Card>
        <ReviewerNotice />
      </LinesEditor>
    </FormScreen>
  );
}

export function OrderChangeFormScreen({ route }) {
  const { t } = useTranslation('orders');
  const orderQuery = useOrderQuery(route.params.orderId);
  const processQuery = useProcessQuery(route.params.sourceProcessId);
  return (
    <FormLoader title={t('changeOrder')} queries={[orderQuery, processQuery]}>
      {(order, process) => <OrderChangeForm order={order} previousChange={process?.record} />}
    </FormLoader>
  );
}
