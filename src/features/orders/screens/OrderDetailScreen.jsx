import { useTranslation } from 'react-i18next';
import { DealerLink } from '../../../components/DealerLinks';
import { OrderStatusBadge } from '../../../components/StatusBadges';
import {
  Callout,
  Card,
  DetailScreen,
  Headline,
  Link,
  Section,
  Stack,
  Text,
} from '../../../design-system';
import { useRouteLink } from '../../../hooks';
import { Route } from '../../../routes';
import { formatDateTime, formatMoney } from '../../../utils';
import { DeliveryCard } from '../components/DeliveryCard';
import { OrderActionBar } from '../components/OrderActionBar';
import { OrderLineRows } from '../components/OrderLineRows';
import { OrderTimeline } from '../components/OrderTimeline';
import { hasShipped, RelatedRecords } from '../components/RelatedRecords';
import { useOrderQuery } from '../hooks';

const REVIEW_TONES_BY_EVENT = {
  overLimitRequested: 'warning',
  changeRequested: 'warning',
  overLimitRejected: 'error',
  changeRejected: 'error',
};

/** Points to the review, while it is the latest thing that happened to the order. */
function LatestReviewCallout({ event }) {
  const { t } = useTranslation('orders');
  const linkTo = useRouteLink();
  const tone = REVIEW_TONES_BY_EVENT[event?.kind];
  return tone ? (
    <Callout tone={tone} message={t(`reviewNotices.${event.kind}`, { name: event.userName })}>
      <Link
        label={t('reviewCallout.open')}
        tone={tone}
        onPress={linkTo(Route.ProcessDetail, { id: event.processId })}
      />
    </Callout>
  ) : null;
}

function OrderBody({ order }) {
  const { t } = useTranslation('orders');
  const linkTo = useRouteLink();

  return (
    <>
      <Card>
        <Stack gap="xs">
          <Headline
            label={t('totalWithTax')}
            value={formatMoney(order.total)}
            badge={<OrderStatusBadge order={order} />}
          />
          <DealerLink record={order} />
          <Text variant="caption" tone="secondary">
            {t('createdAt', { time: formatDateTime(order.createdAt) })}
          </Text>
        </Stack>
      </Card>
      <LatestReviewCallout event={order.timeline.at(-1)} />
      <Section title={t('productCount', { count: order.lines.length })}>
        <Card isDivided>
          <OrderLineRows lines={order.lines} showsShipping={hasShipped(order)} />
        </Card>
      </Section>
      <DeliveryCard
        order={order}
        onCustomerPress={linkTo(Route.CustomerDetail, { id: order.customerId })}
      />
      <RelatedRecords order={order} />
      <Section title={t('timeline')}>
        <OrderTimeline order={order} />
      </Section>
    </>
  );
}

export function OrderDetailScreen({ route }) {
  const { t } = useTranslation('orders');
  const query = useOrderQuery(route.params.id);
  return (
    <DetailScreen
      title={t('order')}
      subtitle={query.data?.no}
      query={query}
      footer={(order) => <OrderActionBar order={order} />}
    >
      {(order) => <OrderBody order={order} />}
    </DetailScreen>
  );
}
