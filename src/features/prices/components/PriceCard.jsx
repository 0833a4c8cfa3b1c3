import { useTranslation } from 'react-i18next';
import { Badge, RecordCard, Row } from '../../../design-system';
import { useRouteLink } from '../../../hooks';
import { Route } from '../../../routes';
import { formatMoney, joinParts } from '../../../utils';
import {
  describeDiscount,
  describeExpiry,
  describePeriod,
  describeQuantity,
  isExpiringSoon,
} from '../priceContent';
import { PriceStatusBadge } from './PriceStatusBadge';

const OPEN_STATUSES = ['inReview', 'inForce', 'upcoming'];

/** A price in a list. In one product's history, `isInHistory` leaves the product's name out. */
export function PriceCard({ price, showsDealer, isInHistory }) {
  const { t } = useTranslation('prices');
  const linkTo = useRouteLink();
  const kindName = t(`priceSources.${price.kind}`);
  const context = isInHistory ? '' : joinParts(showsDealer && price.dealerName, kindName);
  return (
    <RecordCard
      title={isInHistory ? kindName : price.productName}
      badge={<PriceStatusBadge status={price.status} />}
      subtitle={showsDealer ? context : joinParts(context, describePeriod(price))}
      detail={joinParts(describeDiscount(price.discountPercent), describeQuantity(price))}
      amount={formatMoney(price.price)}
      amountTone={OPEN_STATUSES.includes(price.status) ? undefined : 'secondary'}
      onPress={linkTo(Route.PriceDetail, { id: price.id })}
    >
      {price.status === 'inForce' && isExpiringSoon(price.daysLeft) && (
        <Row>
          <Badge label={describeExpiry(price)} tone="warning" />
        </Row>
      )}
    </RecordCard>
  );
}
