import { useTranslation } from 'react-i18next';
import { Card, ListRow } from '../../../design-system';
import { useRouteLink } from '../../../hooks';
import { Route } from '../../../routes';

export const hasShipped = (order) => ['shipped', 'completed'].includes(order.status);

export function RelatedRecords({ order }) {
  const { t } = useTranslation('orders');
  const linkTo = useRouteLink();
  const orderId = order.id;
  const rows = [
    hasShipped(order) && {
      icon: 'truck-outline',
      title: t('shipments'),
      onPress: linkTo(Route.ShipmentList, { orderId }),
    },
    hasShipped(order) && {
      icon: 'package-variant',
      title: t('returns'),
      onPress: linkTo(Route.ReturnList, { orderId }),
    },
    order.contractId && {
      icon: 'file-sign',
      title: t('contract'),
      onPress: linkTo(Route.ContractDetail, { id: order.contractId }),
    },
    order.allowedActions.includes('contract') && {
      icon: 'file-sign',
      title: t('startContract'),
      onPress: linkTo(Route.ContractForm, { orderId }),
    },
  ].filter((row) => row?.onPress);

  return rows.length > 0 ? (
    <Card isDivided>
      {rows.map((row) => (
        <ListRow key={row.title} tone="info" {...row} />
      ))}
    </Card>
  ) : null;
}
