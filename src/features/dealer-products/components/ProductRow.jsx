import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TONES_BY_PRICE_SOURCE } from '../../../components/PriceSourceBadge';
import { Badge, Row, spacing, Stack, Text, Touchable } from '../../../design-system';
import { formatMoney, joinParts } from '../../../utils';
import { describeDiscount } from '../../prices';

function listPriceBadges(product, t) {
  const { priceSource, quota, volumePrices, pendingPrice, unit } = product;
  const tone = TONES_BY_PRICE_SOURCE[priceSource];
  const sourceLabel = joinParts(
    t(`priceSources.${priceSource}`),
    describeDiscount(product.discountPercent),
    quota && t('prices:quotaLeft', quota),
  );
  return [
    tone && { label: sourceLabel, tone },
    volumePrices[0] && { label: t('volumePrice', { ...volumePrices[0], unit }) },
    pendingPrice && { label: t('pendingPrice', { price: pendingPrice }), tone: 'warning' },
  ].filter(Boolean);
}

function PriceColumn({ product }) {
  const { t } = useTranslation();
  const isListPrice = product.priceSource === 'list';
  return (
    <Stack gap="xxs" align="flex-end">
      <Text variant="amount">{formatMoney(product.unitPrice)}</Text>
      <Text variant="caption" tone="secondary" isStruck={!isListPrice}>
        {isListPrice ? t('priceSources.list') : formatMoney(product.listPrice)}
      </Text>
    </Stack>
  );
}

/** A product with today's price for this dealer, or with the reason that it cannot be ordered. */
export function ProductRow({ product, isLineExpired, onPress }) {
  const { t } = useTranslation('dealer-products');
  const isOrderable = !product.isExcluded && !isLineExpired;
  const badges = isOrderable ? listPriceBadges(product, t) : [];
  const purchases = product.purchasedQty
    ? t('purchasedQty', { qty: product.purchasedQty, unit: product.unit })
    : t('notPurchased');

  return (
    <Touchable onPress={onPress} style={styles.row}>
      <Row gap="md" align="flex-start">
        <Stack gap="xxs" grow>
          <Text variant="bodyStrong" tone={isOrderable ? 'text' : 'secondary'}>
            {product.name}
          </Text>
          <Text variant="caption" tone="secondary">
            {joinParts(product.code, purchases)}
          </Text>
        </Stack>
        {isOrderable ? (
          <PriceColumn product={product} />
        ) : (
          <Badge label={t(product.isExcluded ? 'excluded' : 'lineExpired')} />
        )}
      </Row>
      {badges.length > 0 && (
        <Row gap="xs" wrap>
          {badges.map((badge) => (
            <Badge key={badge.label} {...badge} />
          ))}
        </Row>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs + spacing.xxs, paddingVertical: spacing.md },
});
