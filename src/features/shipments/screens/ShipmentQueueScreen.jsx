import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { describeProducts } from '../../../components/describeProducts';
import { OrderStatusBadge } from '../../../components/StatusBadges';
import { Divider, Icon, PagedList, RecordCard, Row, Screen, Text } from '../../../design-system';
import { useRouteLink } from '../../../hooks';
import { Route } from '../../../routes';
import { formatMoney, joinParts } from '../../../utils';
import { useWaitingOrderList } from '../hooks';

function WaitingOrderCard({ order }) {
  const { t } = useTranslation('shipments');
  const linkTo = useRouteLink();
  const isOnHold = order.status === 'changePending';
  return (
    <RecordCard
      title={order.no}
      badge={<OrderStatusBadge order={order} />}
      subtitle={joinParts(order.dealerName, describeProducts(order))}
      detail={t(order.isLate ? 'lateSince' : 'dueOn', { date: order.requestedDate })}
      detailTone={order.isLate ? 'error' : 'text'}
      amount={formatMoney(order.total)}
      onPress={
        isOnHold
          ? linkTo(Route.OrderDetail, { id: order.id })
          : linkTo(Route.ShipmentForm, { orderId: order.id })
      }
    >
      <Divider bold />
      <Row gap="xs">
        <Icon name="map-marker-outline" size={16} />
        <Text variant="caption" tone="secondary" numberOfLines={2} grow>
          {order.deliveryAddress}
        </Text>
      </Row>
    </RecordCard>
  );
}

export function ShipmentQueueScreen() {
  const { t } = useTranslation('shipments');
  const [search, setSearch] = useState('');
  const query = useWaitingOrderList({ search });
  return (
    <Screen title={t('queueTitle')} subtitle={t('queueOrder')}>
      <PagedList
        query={query}
        search={{ value: search, onChange: setSearch, placeholder: t('queueSearchHint') }}
        empty={{ icon: 'dolly', message: t('queueEmptyHint') }}
        renderItem={(order) => <WaitingOrderCard order={order} />}
      />
    </Screen>
  );
}
