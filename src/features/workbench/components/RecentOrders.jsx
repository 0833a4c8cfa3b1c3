import { useTranslation } from 'react-i18next';
import { describeProducts } from '../../../components/describeProducts';
import { OrderStatusBadge } from '../../../components/StatusBadges';
import { Button, Card, ListRow, Row, Section, Text } from '../../../design-system';
import { useRouteLink } from '../../../hooks';
import { Route } from '../../../routes';
import { formatDay, formatMoney, joinParts } from '../../../utils';

function RecentOrderRow({ order, canReorder }) {
  const { t } = useTranslation('workbench');
  const linkTo = useRouteLink();
  const reorder = canReorder && linkTo(Route.OrderForm, { reorderId: order.id });
  return (
    <ListRow
      title={describeProducts(order)}
      subtitle={joinParts(order.no, formatDay(order.createdAt))}
      onPress={linkTo(Route.OrderDetail, { id: order.id })}
      action={
        reorder && (
          <Button
            label={t('reorder')}
            accessibilityLabel={`${t('reorder')} ${order.no}`}
            variant="tonal"
            onPress={reorder}
            isSmall
          />
        )
      }
    >
      <Row wrap>
        <Text variant="amount">{formatMoney(order.total)}</Text>
        <OrderStatusBadge order={order} />
      </Row>
    </ListRow>
  );
}

export function RecentOrders({ orders, canReorder }) {
  const { t } = useTranslation('workbench');
  const linkTo = useRouteLink();
  if (!orders?.length) {
    return null;
  }
  return (
    <Section
      title={t('recentOrders')}
      action={{ label: t('actions.seeAll'), onPress: linkTo(Route.OrderList) }}
    >
      <Card isDivided>
        {orders.map((order) => (
          <RecentOrderRow key={order.id} order={order} canReorder={canReorder} />
        ))}
      </Card>
    </Section>
  );
}
