import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as yup from 'yup';
import { describeProducts } from '../../../components/describeProducts';
import { ReviewerNotice } from '../../../components/ReviewerNotice';
import {
  Card,
  FormLoader,
  FormScreen,
  MultilineField,
  QueryContent,
  RecordField,
  useValidatedForm,
} from '../../../design-system';
import { useIsDealerUser } from '../../../hooks';
import { Route } from '../../../routes';
import {
  createChoiceRule,
  createIntegerRule,
  createReasonRule,
  formatDay,
  joinParts,
} from '../../../utils';
import { PhotoField } from '../components/PhotoField';
import { ReturnLineFields } from '../components/ReturnLineFields';
import { RETURNABLE_ORDER_SOURCE, useRequestReturn, useReturnFormQuery } from '../hooks';
import { usePhotoUpload } from '../usePhotoUpload';

// The returnable maximum changes with other requests, so the server checks it.
const schema = yup.object({
  orderId: createChoiceRule(),
  productId: createChoiceRule(),
  qty: createIntegerRule(),
  reason: createReasonRule(),
  photoPath: createChoiceRule({ isOptional: true }),
});

/** `presetQuery` holds the order when the route names one; otherwise the user picks it. */
function ReturnForm({ presetQuery }) {
  const { t } = useTranslation('returns');
  const navigation = useNavigation();
  const isStaff = !useIsDealerUser();
  const { order: presetOrder, source } = presetQuery.data ?? {};
  const form = useValidatedForm(schema, {
    orderId: presetOrder?.id ?? null,
    productId: source?.productId ?? null,
    qty: String(source?.qty ?? 1),
    reason: source?.reason ?? '',
    photoPath: source?.photoPath ?? null,
  });
  const orderId = useWatch({ control: form.control, name: 'orderId' });
  const pickedQuery = useReturnFormQuery(presetOrder || !orderId ? {} : { orderId });
  const orderQuery = presetOrder ? presetQuery : pickedQuery;
  const hasReturnableLine = orderQuery.data?.lines.some((line) => line.returnableQty > 0);
  const upload = usePhotoUpload(form);
  const submit = useRequestReturn({
    successMessage: t('sentForReview'),
    onSuccess: ({ id }) => navigation.replace(Route.ReturnDetail, { id }),
    onError: (error) => {
      if (error.code === 'exceedsReturnable') {
        orderQuery.refetch();
      }
    },
  });

  const describeOrder = (order) => ({
    title: order.no,
    subtitle: joinParts(
      isStaff && order.dealerName,
      describeProducts(order),
      formatDay(order.createdAt),
    ),
  });

  return (
    <FormScreen
      title={t('newReturn')}
      subtitle={isStaff ? orderQuery.data?.order.dealerName : undefined}
      form={form}
      write={submit}
      submitLabel={t('requestReturn')}
      isSubmitDisabled={upload.write.isPending || (orderId && !hasReturnableLine)}
    >
      <Card gap="lg">
        <RecordField
          name="orderId"
          label={t('order')}
          source={RETURNABLE_ORDER_SOURCE}
          describeRecord={describeOrder}
          initialRecords={[presetOrder]}
          isDisabled={Boolean(presetOrder)}
          searchPlaceholder={t(isStaff ? 'staffOrderSearchHint' : 'orderSearchHint')}
          empty={{ icon: 'truck-outline', message: t('noReturnableOrders') }}
        />
        {orderId ? (
          <QueryContent query={orderQuery}>
            {({ lines }) => <ReturnLineFields lines={lines} />}
          </QueryContent>
        ) : null}
      </Card>
      <Card gap="lg">
        <MultilineField name="reason" label={t('form.reason')} placeholder={t('reasonHint')} />
        <PhotoField upload={upload} />
      </Card>
      <ReviewerNotice />
    </FormScreen>
  );
}

export function ReturnFormScreen({ route }) {
  const { t } = useTranslation('returns');
  const presetQuery = useReturnFormQuery(route.params);
  return (
    <FormLoader title={t('newReturn')} queries={[presetQuery]}>
      {() => <ReturnForm presetQuery={presetQuery} />}
    </FormLoader>
  );
}
