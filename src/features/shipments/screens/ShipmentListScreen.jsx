import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { describeProducts } from '../../../components/describeProducts';
import {
  createFilterOptions,
  PagedList,
  RecordCard,
  Screen,
  useSearch,
} from '../../../design-system';
import { useIsDealerUser, useRouteLink } from '../../../hooks';
import { Route } from '../../../routes';
import { formatDay, formatMoney, joinParts } from '../../../utils';
import { ShipmentStatusBadge, STYLES_BY_STATUS } from '../components/ShipmentStatusBadge';
import { useShipmentList } from '../hooks';

export function ShipmentListScreen({ route }) {
  const { t } = useTranslation('shipments');
  const linkTo = useRouteLink();
  const { orderId } = route.params;
  const showsDealer = !useIsDealerUser() && !orderId;
  const search = useSearch(t(showsDealer ? 'staffSearchHint' : 'searchHint'));
  const [status, setStatus] = useState(null);
  const query = useShipmentList({ orderId, search: search.value, status });

  const statusOptions = createFilterOptions(Object.keys(STYLES_BY_STATUS), (value) =>
    t(`statuses.${value}`),
  );
  const renderShipment = (shipment) => (
    <RecordCard
      title={orderId ? shipment.no : shipment.orderNo}
      badge={<ShipmentStatusBadge status={shipment.status} />}
      subtitle={joinParts(showsDealer && shipment.dealerName, describeProducts(shipment))}
      detail={joinParts(shipment.carrier, formatDay(shipment.createdAt))}
      detailTone="secondary"
      amount={formatMoney(shipment.amount)}
      amountTone={shipment.status === 'voided' ? 'secondary' : undefined}
      onPress={linkTo(Route.ShipmentDetail, { id: shipment.id })}
    />
  );

  return (
    <Screen title={t('title')} subtitle={orderId && query.firstPage?.items[0]?.orderNo}>
      <PagedList
        query={query}
        search={search}
        filter={{ options: statusOptions, value: status, onChange: setStatus }}
        create={{
          label: t('newShipment'),
          onPress: orderId ? linkTo(Route.ShipmentForm, { orderId }) : linkTo(Route.ShipmentQueue),
        }}
        empty={{ icon: 'truck-outline', message: t('emptyHint') }}
        renderItem={renderShipment}
      />
    </Screen>
  );
}
