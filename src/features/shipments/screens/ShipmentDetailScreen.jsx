import { useTranslation } from 'react-i18next';
import { DealerKeyValue } from '../../../components/DealerLinks';
import {
  Card,
  createMenuAction,
  DetailScreen,
  KeyValue,
  ListRow,
  MenuSheet,
  ReasonSheet,
  Section,
  TruncatedRows,
  useSheet,
} from '../../../design-system';
import { useRouteLink } from '../../../hooks';
import { Route } from '../../../routes';
import { formatMoney, formatWeekdayDate, groupDigits, joinParts } from '../../../utils';
import { LogisticsTimeline } from '../components/LogisticsTimeline';
import { ShipmentActionBar } from '../components/ShipmentActionBar';
import { TrackingCard } from '../components/TrackingCard';
import { useShipmentQuery, useVoidShipment } from '../hooks';

function OrderFactsCard({ shipment }) {
  const { t } = useTranslation('shipments');
  const linkTo = useRouteLink();

  return (
    <Card gap="lg">
      <KeyValue
        label={t('order')}
        value={shipment.orderNo}
        onPress={linkTo(Route.OrderDetail, { id: shipment.orderId })}
      />
      <DealerKeyValue record={shipment} />
      <KeyValue label={t('deliverTo')} value={shipment.deliveryAddress} />
      <KeyValue label={t('requestedDate')} value={formatWeekdayDate(shipment.requestedDate)} />
      <KeyValue label={t('value')} amount={formatMoney(shipment.amount)} />
      {shipment.status !== 'voided' && (
        <KeyValue
          label={t('invoice')}
          value={t(shipment.invoiceId ? 'invoiced' : 'notInvoiced')}
          onPress={shipment.invoiceId && linkTo(Route.InvoiceDetail, { id: shipment.invoiceId })}
        />
      )}
    </Card>
  );
}

function ShipmentBody({ shipment }) {
  const { t } = useTranslation('shipments');
  return (
    <>
      <TrackingCard shipment={shipment} />
      <Section title={t('logistics')}>
        <LogisticsTimeline shipment={shipment} />
      </Section>
      <Section title={t('productCount', { count: shipment.lines.length })}>
        <Card isDivided>
          <TruncatedRows
            items={shipment.lines}
            keyExtractor={(line) => line.productId}
            renderItem={(line) => (
              <ListRow
                title={line.productName}
                subtitle={joinParts(line.productCode, formatMoney(line.unitPrice))}
                amount={`${groupDigits(line.qty)} ${line.unit}`}
              />
            )}
          />
        </Card>
      </Section>
      <OrderFactsCard shipment={shipment} />
    </>
  );
}

export function ShipmentDetailScreen({ route }) {
  const { t } = useTranslation('shipments');
  const { id } = route.params;
  const query = useShipmentQuery(id);
  const menuSheet = useSheet();
  const voidSheet = useSheet();
  const voidShipment = useVoidShipment({ successMessage: t('shipmentVoided') });

  return (
    <>
      <DetailScreen
        title={t('shipment')}
        subtitle={query.data?.no}
        actions={[query.data?.allowedActions.includes('void') && createMenuAction(menuSheet)]}
        query={query}
        footer={(shipment) => <ShipmentActionBar shipment={shipment} />}
      >
        {(shipment) => <ShipmentBody shipment={shipment} />}
      </DetailScreen>
      <MenuSheet
        sheet={menuSheet}
        actions={[
          {
            label: t('voidShipment'),
            description: t('voidHint'),
            icon: 'truck-remove-outline',
            isDestructive: true,
            onPress: voidSheet.open,
          },
        ]}
      />
      <ReasonSheet
        sheet={voidSheet}
        title={t('voidTitle')}
        message={t('voidMessage')}
        submitLabel={t('voidShipment')}
        write={voidShipment}
        toVariables={({ reason }) => ({ id, reason })}
        isDestructive
      />
    </>
  );
}
