import { useTranslation } from 'react-i18next';
import { DealerLink } from '../../../components/DealerLinks';
import { ProcessStateBadge } from '../../../components/StatusBadges';
import {
  Card,
  ExpandableCard,
  Headline,
  KeyValue,
  Link,
  Note,
  Stack,
} from '../../../design-system';
import { useRouteLink } from '../../../hooks';
import { Route } from '../../../routes';
import { formatMoney, joinNames } from '../../../utils';
import { ChangedLineRows } from './ChangedLineRows';
import { CreditProjectionCard } from './CreditProjectionCard';
import { DeliveryCard } from './DeliveryCard';
import { OrderLineRows } from './OrderLineRows';

const NAMED_PRODUCT_COUNT = 3;

function RevisionHeadline({ process, record, label, value, children }) {
  const isInScope = process.isRecordInScope;
  const linkTo = useRouteLink({ isInScope });
  return (
    <Card>
      <Stack gap="xs">
        <Headline label={label} value={value} badge={<ProcessStateBadge state={process.state} />} />
        <DealerLink record={process} isInScope={isInScope} />
        <Link label={record.no} onPress={linkTo(Route.OrderDetail, { id: record.orderId })} />
      </Stack>
      {children}
      <Note text={record.reason} />
    </Card>
  );
}

function RevisionCredit({ process, record, afterLabel }) {
  const { t } = useTranslation('orders');
  const isReviewer = process.allowedActions.includes('approve');
  return record.credit ? (
    <CreditProjectionCard
      credit={record.credit}
      title={t(isReviewer ? 'creditIfYouApprove' : 'creditIfApproved')}
      afterLabel={afterLabel}
    />
  ) : null;
}

export function OverLimitRecordView(props) {
  const { t } = useTranslation('orders');
  const { record } = props;
  const names = record.newLines.slice(0, NAMED_PRODUCT_COUNT).map((line) => line.productName);
  return (
    <>
      <RevisionHeadline {...props} label={t('orderTotal')} value={formatMoney(record.total)} />
      <RevisionCredit {...props} afterLabel={t('withThisOrder')} />
      <ExpandableCard
        title={t('productCount', { count: record.newLines.length })}
        subtitle={joinNames(names)}
      >
        <OrderLineRows lines={record.newLines} />
      </ExpandableCard>
      <DeliveryCard order={record} />
    </>
  );
}

export function OrderChangeRecordView(props) {
  const { t } = useTranslation('orders');
  const { record } = props;
  const difference = formatMoney(record.difference, { isSigned: true });
  return (
    <>
      <RevisionHeadline {...props} label={t('changeInTotal')} value={difference}>
        <Stack gap="sm">
          <KeyValue label={t('oldTotal')} amount={formatMoney(record.oldTotal)} />
          <KeyValue label={t('newTotal')} amount={formatMoney(record.total)} />
        </Stack>
      </RevisionHeadline>
      <ChangedLineRows oldLines={record.oldLines} newLines={record.newLines} />
      <RevisionCredit {...props} afterLabel={t('withThisChange')} />
      <DeliveryCard order={record} />
    </>
  );
}
