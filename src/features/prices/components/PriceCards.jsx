import { useTranslation } from 'react-i18next';
import { DealerLink } from '../../../components/DealerLinks';
import { Card, Headline, KeyValue, Link, Note, Stack, Text } from '../../../design-system';
import { useRouteLink } from '../../../hooks';
import { Route } from '../../../routes';
import { formatDate, formatMoney, joinParts } from '../../../utils';
import { describeDiscount } from '../priceContent';
import { QuotaMeter } from './QuotaMeter';

const QUOTA_METER_STATUSES = ['inForce', 'usedUp', 'expired', 'revoked'];

/** The price, its discount, links to its product and dealer, and the reason for it. */
export function PriceHeadlineCard({ price, label, badge }) {
  const { dealerId, productId, isDealerInScope: isInScope } = price;
  const linkTo = useRouteLink({ isInScope });
  return (
    <Card>
      <Stack gap="none">
        <Headline label={label} value={formatMoney(price.price)} badge={badge} />
        <Text variant="bodySmall" tone="secondary">
          {describeDiscount(price.discountPercent)}
        </Text>
      </Stack>
      <Link
        label={joinParts(price.productName, price.productCode)}
        onPress={linkTo(Route.DealerProductDetail, { dealerId, productId })}
      />
      <DealerLink record={price} isInScope={isInScope} />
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
