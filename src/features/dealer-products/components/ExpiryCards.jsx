import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge, Card, ListRow, Row, spacing, Text } from '../../../design-system';
import { useRouteLink } from '../../../hooks';
import { Route } from '../../../routes';
import { formatMoney, joinParts } from '../../../utils';
import { describeExpiry, describeQuantity } from '../../prices';
import { useRowIcon } from '../useRowIcon';
import { RenewButton } from './RenewButton';

const URGENT_DAY_COUNT = 7;

function ExpiryCard({ record, icon, title, detail, badgeLabel, onRenew, ...rowProps }) {
  const rowIcon = useRowIcon(icon);
  const name = joinParts(title, record.dealerName);
  return (
    <Card isDivided>
      <ListRow
        icon={rowIcon}
        title={title}
        subtitle={record.dealerName}
        trailing={null}
        action={onRenew ? <RenewButton name={name} onPress={onRenew} /> : undefined}
        {...rowProps}
      >
        {detail ? <Text variant="caption">{detail}</Text> : null}
        <Row gap="xs" wrap style={styles.badges}>
          <Badge
            label={describeExpiry(record)}
            tone={record.daysLeft <= URGENT_DAY_COUNT ? 'error' : 'warning'}
          />
          {badgeLabel ? <Badge label={badgeLabel} tone="primary" /> : null}
        </Row>
      </ListRow>
    </Card>
  );
}

export function ExpiringLineCard({ authorisation, onRenew }) {
  const linkTo = useRouteLink();
  return (
    <ExpiryCard
      record={authorisation}
      icon="shield-check-outline"
      title={authorisation.productLineName}
      onPress={linkTo(Route.DealerDetail, { id: authorisation.dealerId, tab: 'products' })}
      onRenew={onRenew}
    />
  );
}

/** A price is renewed by a new request, so Renew opens the prefilled form. */
export function ExpiringPriceCard({ price }) {
  const { t } = useTranslation('dealer-products');
  const linkTo = useRouteLink();
  const amount = `${t(`priceSources.${price.kind}`)} ${formatMoney(price.price)}`;
  const openForm = linkTo(Route.PriceForm, { sourcePriceId: price.id });
  return (
    <ExpiryCard
      record={price}
      icon="tag-outline"
      tone="success"
      title={price.productName}
      detail={joinParts(amount, describeQuantity(price))}
      badgeLabel={price.isRenewalInReview && t('expiring.renewalInReview')}
      onPress={linkTo(Route.PriceDetail, { id: price.id })}
      onRenew={price.isRenewalInReview ? undefined : openForm}
    />
  );
}

const styles = StyleSheet.create({
  badges: { marginTop: spacing.xs },
});
