import { useTranslation } from 'react-i18next';
import { ProcessStateBadge } from '../../../components/StatusBadges';
import { Callout, Card, Divider, KeyValue, Text } from '../../../design-system';
import { useRouteLink } from '../../../hooks';
import { Route } from '../../../routes';
import { formatMoney } from '../../../utils';
import { PriceHeadlineCard, PriceTermsCard } from './PriceCards';
import { PriceEffectNotice } from './PriceEffectNotice';
import { PurchaseSummaryCard } from './PurchaseSummaryCard';

function ComparisonCard({ price, comparison }) {
  const { t } = useTranslation('prices');
  const source = t(`priceSources.${comparison.currentPriceSource}`);
  return (
    <Card>
      <Text variant="bodyStrong" role="heading">
        {t('review.comparison')}
      </Text>
      {comparison.currentPriceSource !== 'list' && (
        <KeyValue label={t('priceSources.list')} amount={formatMoney(comparison.listPrice)} />
      )}
      <KeyValue
        label={t('review.currentPrice', { source })}
        amount={formatMoney(comparison.currentPrice)}
      />
      <KeyValue label={t('review.requested')} amount={formatMoney(price.price)} />
      <Divider bold />
      <KeyValue
        label={t('review.difference')}
        amount={formatMoney(comparison.difference, { isSigned: true })}
        tone="primary"
      />
      {comparison.quotaSaving ? (
        <KeyValue
          label={t('review.quotaSaving', price)}
          amount={formatMoney(comparison.quotaSaving)}
          tone="primary"
        />
      ) : null}
    </Card>
  );
}

/** The record of a `price` or `special` process. */
export function PriceRecordView({ process, record }) {
  const { t } = useTranslation('prices');
  const linkTo = useRouteLink();
  const { comparison } = record;
  const hasLapsed = process.state === 'pending' && record.daysLeft < 0;
  return (
    <>
      {hasLapsed && <Callout tone="error" message={t('errors.priceExpired')} />}
      <PriceHeadlineCard
        price={record}
        label={t('review.requestedPrice')}
        badge={<ProcessStateBadge state={process.state} />}
      />
      {comparison ? (
        <>
          <PriceEffectNotice kind={record.kind} comparison={comparison} />
          <ComparisonCard price={record} comparison={comparison} />
        </>
      ) : null}
      <PriceTermsCard price={record}>
        {process.state === 'approved' && (
          <KeyValue
            label={t('review.statusToday')}
            value={t(`statuses.${record.status}`)}
            onPress={linkTo(Route.PriceDetail, { id: record.id })}
          />
        )}
      </PriceTermsCard>
      <PurchaseSummaryCard purchases={record.purchases} unit={record.unit} />
    </>
  );
}
