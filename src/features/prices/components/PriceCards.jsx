import { useTranslation } from 'react-i18next';
import { Card, Headline, KeyValue, Link, Note, Stack, Text } from '../../../design-system';
import { useIsDealerUser, useRouteLink } from '../../../hooks';
import { Route } from '../../../routes';
import { formatDate, formatMoney } from '../../../utils';
import { describeDiscount } from '../priceContent';
import { QuotaMeter } from './QuotaMeter';

const QUOTA_METER_STATUSES = ['inForce', 'usedUp', 'expired', 'revoked'];

/** The price, its discount, links to its product and dealer, and the reason for it. */
export function PriceHeadlineCard({ price, label, badge }) {
  const linkTo = useRouteLink();
  const isDealerUser = useIsDealerUser();
  const { dealerId, productId } = price;
  const linkInScope = (route, params) =>
    price.isDealerInScope ? linkTo(route, params) : undefined;
  return (
    <Card>
      <Stack gap="none">
        <Headline label={label} value={formatMoney(price.price)} badge={badge} />
        <Text variant="bodySmall" tone="secondary">
          {describeDiscount(price.discountPercent)}
        </Text>
      </Stack>
      <Link
        label={`${price.productName} · ${price.productCode}`}
        onPress={linkInScope(Route.DealerProductDetail, { dealerId, productId })}
      />
      {!isDealerUser && (
        <Link
          label={price.dealerName}
          onPress={linkInScope(Route.DealerDetail, { id: dealerId })}
        />
      )}
      <Note text={price.reason} />
    </Card>
  );
}

/** The conditions under which the price applies. `children` are further KeyValues. */
export function PriceTermsCard({ price, children }) {
  const { t } = useTranslation('prices');
  const hasQuotaMeter = price.kind === 'special' && QUOTA_METER_STATUSES.includes(price.status);
  return (
    <Card>
      {hasQuotaMeter ? (
        <QuotaMeter qty={price.qty} remainingQty={price.remainingQty} />
      ) : (
        <KeyValue label={t(`qtyLabels.${price.kind}`)} value={t('quantity', price)} />
      )}
      <KeyValue label={t('validFrom')} value={formatDate(price.validFrom)} />
      <KeyValue label={t('validTo')} value={formatDate(price.validTo)} />
      {children}
    </Card>
  );
}
