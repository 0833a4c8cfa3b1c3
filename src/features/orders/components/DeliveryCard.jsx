import { useTranslation } from 'react-i18next';
import { Card, KeyValue } from '../../../design-system';
import { formatWeekdayDate } from '../../../utils';

export function DeliveryCard({ order, onCustomerPress }) {
  const { t } = useTranslation('orders');
  return (
    <Card gap="sm">
      <KeyValue label={t('deliveryAddress')} value={order.deliveryAddress} />
      <KeyValue label={t('requestedDate')} value={formatWeekdayDate(order.requestedDate)} />
      {order.customerName ? (
        <KeyValue label={t('customer')} value={order.customerName} onPress={onCustomerPress} />
      ) : null}
    </Card>
  );
}
