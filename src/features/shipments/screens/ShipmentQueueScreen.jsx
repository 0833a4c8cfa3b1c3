import { useTranslation } from 'react-i18next';
import { describeProducts } from '../../../components/describeProducts';
import { OrderStatusBadge } from '../../../components/StatusBadges';
import {
  Divider,
  Icon,
  PagedList,
  RecordCard,
  Row,
  Screen,
  Stack,
  Text,
  useSearch,
} from '../../../design-system';
import { useRouteLink } from '../../../hooks';
import { Route } from '../../../routes';
import { formatMoney } from '../../../utils';
import { useWaitingOrderList } from '../hooks';

function IconCaption({ icon, text }) {
  return (
    <Row>
      <Icon name={icon} size={16} />
      <Text variant="caption" tone="secondary" numberOfLines={2} grow>
        {text}
      </Text>
    </Row>
  );
}

function WaitingOrderCard({ order }) {
  const { t } = useTranslation('shipments');
  const linkTo = useRouteLink();
  const isOnHold = order.status === 'changePending';
  return (
    <RecordCard
      title={order.no}
      badge={<OrderStatusBadge order={order} />}
      subtitle={order.dealerName}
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
      <Stack gap="xs">
        <IconCaption icon="cube-outline" text={describeProducts(order)} />
        <IconCaption icon="map-marker-outline" text={order.deliveryAddress} />
      </Stack>
    </RecordCard>
  );
}

export function ShipmentQueueScreen() {
  const { t } = useTranslation('shipments');
  const search = useSearch(t('queueSearchHint'));
  const query = useWaitingOrderList({ search: search.value });
  return (
    <Screen title={t('queueTitle')} subtitle={t('queueOrder')}>
      <PagedList
        query={query}
        search={search}
        empty={{ icon: 'dolly', message: t('queueEmptyHint') }}
        renderItem={(order) => <WaitingOrderCard order={order} />}
      />
    </Screen>
  );
}
