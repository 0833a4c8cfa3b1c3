import { useTranslation } from 'react-i18next';
import { DealerKeyValue } from '../../../components/DealerLinks';
import { Card, Divider, Headline, KeyValue, ListRow, Section } from '../../../design-system';
import { useRouteLink } from '../../../hooks';
import { Route } from '../../../routes';
import { formatDate, formatMoney, isPositiveMoney } from '../../../utils';
import { DocumentDetail, RecordedBy } from '../components/DocumentDetail';
import { PaymentBadge } from '../components/StateBadges';
import { useInvoiceQuery, useVoidInvoice } from '../hooks';
import { describeShipment } from '../shipmentContent';

function AmountCard({ invoice }) {
  const { t } = useTranslation('finance');
  return (
    <Card>
      <Headline
        label={t('invoice.amount')}
        value={formatMoney(invoice.amount)}
        tone={invoice.voidedAt ? 'secondary' : undefined}
        badge={<PaymentBadge invoice={invoice} />}
      />
      <KeyValue label={t('invoice.netAmount')} amount={formatMoney(invoice.netAmount)} />
      <KeyValue
        label={t('invoice.tax', { percent: Number(invoice.taxPercent) })}
        amount={formatMoney(invoice.taxAmount)}
      />
      {isPositiveMoney(invoice.openAmount) && (
        <>
          <Divider bold />
          <KeyValue
            label={t('invoice.openAmount')}
            amount={formatMoney(invoice.openAmount)}
            tone={invoice.paymentState === 'overdue' ? 'error' : undefined}
          />
        </>
      )}
    </Card>
  );
}

export function InvoiceDetailScreen({ route }) {
  const { t } = useTranslation('finance');
  const linkTo = useRouteLink();
  const query = useInvoiceQuery(route.params.id);
  const voidInvoice = useVoidInvoice({ successMessage: t('invoice.voided') });
  return (
    <DocumentDetail kind="invoice" query={query} voidWrite={voidInvoice}>
      {(invoice) => (
        <>
          <AmountCard invoice={invoice} />
          <Card>
            <DealerKeyValue record={invoice} />
            <KeyValue label={t('invoice.date')} value={formatDate(invoice.date)} />
            <KeyValue label={t('invoice.dueDate')} value={formatDate(invoice.dueDate)} />
            <RecordedBy record={invoice} />
          </Card>
          <Section title={t('shipmentCount', { count: invoice.shipments.length })}>
            <Card isDivided>
              {invoice.shipments.map((shipment) => (
                <ListRow
                  key={shipment.id}
                  icon="truck-outline"
                  tone="info"
                  {...describeShipment(shipment)}
                  onPress={linkTo(Route.ShipmentDetail, { id: shipment.id })}
                />
              ))}
            </Card>
          </Section>
        </>
      )}
    </DocumentDetail>
  );
}
