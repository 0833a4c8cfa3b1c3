import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DealerField } from '../../../components/DealerPicker';
import { getOfferedProductPickerProps } from '../../../components/offeredProducts';
import { ReviewerNotice } from '../../../components/ReviewerNotice';
import { useDealerQuery } from '../../../components/useDealerQuery';
import { useProcessQuery } from '../../../components/useProcessQuery';
import {
  Card,
  DateField,
  FormLoader,
  FormScreen,
  IntegerField,
  MoneyField,
  MultilineField,
  RecordField,
  useValidatedForm,
} from '../../../design-system';
import { useCurrentUser } from '../../../hooks';
import { Route } from '../../../routes';
import { getToday } from '../../../utils';
import { EndDateField } from '../components/EndDateField';
import { PriceKindField } from '../components/PriceKindField';
import { PricePreview } from '../components/PricePreview';
import { usePriceQuery, useRequestPrice } from '../hooks';
import { copyPriceValues, createPriceValues, priceSchema } from '../priceForm';
import { usePricePreview } from '../usePricePreview';

const MONTH_COUNTS = [3, 6, 12];

function PriceForm({ initialValues, dealerName, initialProduct }) {
  const { t } = useTranslation('prices');
  const navigation = useNavigation();
  const form = useValidatedForm(priceSchema, initialValues);
  const { kind, dealerId, validFrom } = useWatch({ control: form.control });
  const preview = usePricePreview(form);
  const product = preview.data?.product ?? initialProduct;
  const request = useRequestPrice({
    successMessage: (price) => t('sent', price),
    onSuccess: (price) => navigation.replace(Route.ProcessDetail, { id: price.processId }),
  });

  function clearProductOfOtherDealer(dealer) {
    if (dealer.id !== dealerId) {
      form.setValue('productId', null);
    }
  }

  return (
    <FormScreen
      title={t(`processTypes.${kind}`)}
      subtitle={dealerName}
      form={form}
      write={request}
      submitLabel={t('actions.submitForReview')}
    >
      <Card gap="lg">
        <PriceKindField />
        {!initialValues.dealerId && <DealerField onSelect={clearProductOfOtherDealer} />}
        <RecordField
          key={dealerId}
          name="productId"
          label={t('product')}
          placeholder={dealerId ? undefined : t('chooseDealerFirst')}
          isDisabled={!dealerId}
          initialRecords={[product]}
          {...getOfferedProductPickerProps(dealerId)}
        />
      </Card>
      <Card gap="lg">
        <MoneyField name="price" label={t('unitPrice')} />
        <PricePreview
          kind={kind}
          preview={preview}
          hasFieldError={Boolean(form.formState.errors.price)}
        />
        <IntegerField
          name="qty"
          label={t(`qtyLabels.${kind}`)}
          hint={t(`qtyHints.${kind}`)}
          suffix={product?.unit}
        />
      </Card>
      <Card gap="lg">
        <DateField name="validFrom" label={t('validFrom')} minimumDate={getToday()} />
        <EndDateField label={t('validTo')} startDate={validFrom} monthCounts={MONTH_COUNTS} />
        <MultilineField name="reason" label={t('form.reason')} placeholder={t('reasonHint')} />
      </Card>
      <ReviewerNotice />
    </FormScreen>
  );
}

export function PriceFormScreen({ route: { params } }) {
  const { t } = useTranslation('prices');
  const ownDealerId = useCurrentUser().dealerId;
  const dealerQuery = useDealerQuery(ownDealerId ? undefined : params.dealerId);
  const queries = [useProcessQuery(params.sourceProcessId), usePriceQuery(params.sourcePriceId)];

  return (
    <FormLoader title={t('apply')} queries={queries}>
      {(process, price) => {
        const source = process?.record ?? price;
        const dealerId = ownDealerId ?? params.dealerId;
        return (
          <PriceForm
            initialValues={
              source ? copyPriceValues(source) : createPriceValues({ ...params, dealerId })
            }
            dealerName={ownDealerId ? undefined : (source?.dealerName ?? dealerQuery.data?.name)}
            initialProduct={
              source && { id: source.productId, name: source.productName, unit: source.unit }
            }
          />
        );
      }}
    </FormLoader>
  );
}
