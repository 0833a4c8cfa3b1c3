import { RecordCard } from '../design-system';
import { formatDay, formatMoney, joinParts } from '../utils';
import { describeProducts } from './describeProducts';
import { OrderStatusBadge } from './StatusBadges';

export function OrderCard({ order, showsDealer, onPress }) {
  const products = describeProducts(order);
  const day = formatDay(order.createdAt);
  return (
    <RecordCard
      title={order.no}
      badge={<OrderStatusBadge order={order} />}
      subtitle={showsDealer ? joinParts(order.dealerName, day) : products}
      detail={showsDealer ? products : day}
      detailTone={showsDealer ? 'text' : 'secondary'}
      amount={formatMoney(order.total)}
      onPress={onPress}
    />
  );
}
