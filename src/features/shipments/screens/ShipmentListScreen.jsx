import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { describeProducts } from '../../../components/describeProducts';
import { PagedList, RecordCard, Screen } from '../../../design-system';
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
  const [search, setSearch] = useState('');
  const [status, setStatus] = useState(null);
  const query = useShipmentList({ orderId, search, status });

  const statusOptions = [
    { value: null, label: t('all') },
    ...Object.keys(STYLES_BY_STATUS).map((value) => ({ value, label: t(`statuses.${value}`) })),
  ];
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
        search={{
          value: search,
          onChange: setSearch,
          placeholder: t(showsDealer ? 'staffSearchHint' : 'searchHint'),
        }}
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
