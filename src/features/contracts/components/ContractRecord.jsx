import { useTranslation } from 'react-i18next';
import { DealerLink } from '../../../components/DealerLinks';
import { describeProducts } from '../../../components/describeProducts';
import { OrderStatusBadge, ProcessStateBadge } from '../../../components/StatusBadges';
import {
  Callout,
  Card,
  Headline,
  KeyValue,
  ListRow,
  Note,
  Row,
  Section,
  Stack,
  Text,
} from '../../../design-system';
import { useRouteLink } from '../../../hooks';
import { Route } from '../../../routes';
import { formatMoney } from '../../../utils';
import { describeDifference } from '../contractContent';

const hasChanged = (order) => order.value !== order.submittedValue;

function LinkedOrderRow({ order, onPress }) {
  const { t } = useTranslation('contracts');
  return (
    <ListRow
      title={order.no}
      subtitle={describeProducts(order)}
      amount={formatMoney(order.value)}
      onPress={onPress}
    >
      <Row wrap rowGap="xs">
        <OrderStatusBadge order={order} />
        {hasChanged(order) && (
          <Text variant="caption" tone="warning">
            {t('submittedValue', { amount: order.submittedValue })}
          </Text>
        )}
      </Row>
    </ListRow>
  );
}

export function ContractRecord({ contract, isInScope }) {
  const { t } = useTranslation('contracts');
  const linkTo = useRouteLink({ isInScope });
  const difference = describeDifference(contract.difference, t);

  return (
    <>
      <Card>
        <Stack gap="xs">
          <Headline
            label={t('amount')}
            value={formatMoney(contract.amount)}
            badge={<ProcessStateBadge state={contract.state} />}
          />
          <DealerLink record={contract} isInScope={isInScope} />
        </Stack>
        <Stack gap="sm">
          <KeyValue label={t('ordersTotal')} amount={formatMoney(contract.ordersTotal)} />
          <KeyValue
            label={t('dealerTerms')}
            value={t('termDays', { count: contract.dealerTermDays })}
          />
        </Stack>
        <Note label={t('paymentClause')} text={contract.paymentClause} />
        <Note label={t('note')} text={contract.note} />
      </Card>
      {difference ? (
        <Callout
          tone="warning"
          title={difference}
          message={t(contract.orders.some(hasChanged) ? 'ordersChanged' : 'amountEntered')}
        />
      ) : null}
      <Section title={t('orderCount', { count: contract.orders.length })}>
        <Card isDivided>
          {contract.orders.map((order) => (
            <LinkedOrderRow
              key={order.id}
              order={order}
              onPress={linkTo(Route.OrderDetail, { id: order.id })}
            />
          ))}
        </Card>
      </Section>
    </>
  );
}
