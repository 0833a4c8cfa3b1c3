import { useTranslation } from 'react-i18next';
import { PriceSourceBadge } from '../../../components/PriceSourceBadge';
import { RecordCard } from '../../../design-system';
import { useRouteLink } from '../../../hooks';
import { Route } from '../../../routes';
import { formatDay, formatMoney } from '../../../utils';

/** One order line of a product. It opens the order. */
export function PurchaseCard({ purchase, unit }) {
  const { t } = useTranslation('prices');
  const linkTo = useRouteLink();
  return (
    <RecordCard
      title={purchase.orderNo}
      subtitle={formatDay(purchase.confirmedAt)}
      badge={<PriceSourceBadge source={purchase.priceSource} />}
      detail={`${t('quantity', { qty: purchase.qty, unit })} × ${formatMoney(purchase.unitPrice)}`}
      amount={formatMoney(purchase.amount)}
      onPress={linkTo(Route.OrderDetail, { id: purchase.orderId })}
    />
  );
}
