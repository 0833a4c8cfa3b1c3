import { useTranslation } from 'react-i18next';
import { PriceSourceBadge } from '../../../components/PriceSourceBadge';
import { Callout, Card, Divider, Headline, KeyValue, Stack, Text } from '../../../design-system';
import { formatMoney } from '../../../utils';
import { describeDiscount, describeExpiry, PurchaseSummaryCard, QuotaMeter } from '../../prices';
import { TONES_BY_AUTHORISATION_STATUS } from '../authorisations';

function getUnavailableReason({ isArchived, isExcluded, authorisation }) {
  if (isArchived) {
    return 'archived';
  }
  if (!authorisation) {
    return 'notAuthorised';
  }
  if (authorisation.status === 'expired') {
    return 'expired';
  }
  return isExcluded ? 'excluded' : 'other';
}

function PriceTodayCard({ product }) {
  const { t } = useTranslation('dealer-products');
  const { authorisation, unit } = product;
  const isListPrice = product.priceSource === 'list';
  return (
    <Card>
      <Stack gap="none">
        <Headline
          label={t('detail.priceToday')}
          value={formatMoney(product.unitPrice)}
          tone={product.isOnOffer ? undefined : 'secondary'}
          badge={<PriceSourceBadge source={product.priceSource} />}
        />
        <Text variant="bodySmall" tone="secondary">
          {isListPrice ? t('priceSources.list') : describeDiscount(product.discountPercent)}
        </Text>
      </Stack>
      {product.quota ? <QuotaMeter {...product.quota} /> : null}
      {!isListPrice && (
        <KeyValue label={t('priceSources.list')} amount={formatMoney(product.listPrice)} />
      )}
      {product.volumePrices.map(({ minimumQty, price }) => (
        <KeyValue
          key={minimumQty}
          label={t('detail.fromMinimum', { minimumQty, unit })}
          amount={formatMoney(price)}
        />
      ))}
      {product.pendingPrice ? (
        <KeyValue
          label={t('detail.inReview')}
          amount={formatMoney(product.pendingPrice)}
          tone="warning"
        />
      ) : null}
      <Divider bold />
      <KeyValue label={t('detail.title')} value={product.name} />
      <KeyValue label={t('detail.code')} value={product.code} />
      {authorisation ? (
        <>
          <KeyValue label={t('detail.productLine')} value={authorisation.productLineName} />
          <KeyValue
            label={t('detail.authorisation')}
            value={describeExpiry(authorisation)}
            tone={TONES_BY_AUTHORISATION_STATUS[authorisation.status]}
          />
        </>
      ) : null}
    </Card>
  );
}

/** The top of a product's screen: whether it can be ordered, at what price, and how much was. */
export function ProductSummary({ product }) {
  const { t } = useTranslation('dealer-products');
  return (
    <>
      {!product.isOnOffer && (
        <Callout
          tone="warning"
          title={t('unavailable.title')}
          message={t(`unavailable.${getUnavailableReason(product)}`)}
        />
      )}
      <PriceTodayCard product={product} />
      <PurchaseSummaryCard purchases={product.purchases} unit={product.unit} />
    </>
  );
}
