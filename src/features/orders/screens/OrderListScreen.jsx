import { useTranslation } from 'react-i18next';
import { Screen } from '../../../design-system';
import { OrderList } from '../components/OrderList';

export function OrderListScreen({ route }) {
  const { t } = useTranslation('orders');
  return (
    <Screen title={t('orders')}>
      <OrderList dealerId={route.params.dealerId} initialFilter={route.params.status} />
    </Screen>
  );
}
