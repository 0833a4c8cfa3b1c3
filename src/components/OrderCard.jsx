import { RecordCard } from '../design-system';
import { formatDay, formatMoney, joinParts } from '../utils';
import { describeProducts } from './describeProducts';
import { OrderStatusBadge } from './StatusBadges';

export function OrderCard({ order, showsDealer, onPress }) {
  return (
    <RecordCard
      title={order.no}
      badge={<OrderStatusBadge order={order} />}
      subtitle={joinParts(showsDealer && order.dealerName, describeProducts(order))}
      detail={formatDay(order.createdAt)}
      detailTone="secondary"
      amount={formatMoney(order.total)}
      onPress={onPress}
    />
  );
}
