import { useTranslation } from 'react-i18next';
import {
  ActionBar,
  Button,
  DetailScreen,
  KeyValue,
  ReasonSheet,
  Section,
  ShowMoreButton,
  useSheet,
} from '../../../design-system';
import { usePermission, useRouteLink } from '../../../hooks';
import { Route } from '../../../routes';
import { formatMoney } from '../../../utils';
import { PriceHeadlineCard, PriceTermsCard } from '../components/PriceCards';
import { PriceStatusBadge } from '../components/PriceStatusBadge';
import { PriceStatusNotice } from '../components/PriceStatusNotice';
import { PurchaseCard } from '../components/PurchaseCard';
import { usePricePurchaseList, usePriceQuery, useRevokePrice } from '../hooks';

function PriceOrders({ query, unit }) {
  const { t } = useTranslation('prices');
  return query.items.length > 0 ? (
    <Section title={t('ordersAtPrice')}>
      {query.items.map((purchase) => (
        <PurchaseCard key={purchase.orderId} purchase={purchase} unit={unit} />
      ))}
      <ShowMoreButton query={query} />
    </Section>
  ) : null;
}

function PriceActionBar({ price }) {
  const { t } = useTranslation('prices');
  const linkTo = useRouteLink();
  const revokeSheet = useSheet();
  const revoke = useRevokePrice({ successMessage: t('revocation.done') });
  const copyAction = price.allowedActions.find((action) => action !== 'revoke');
  return (
    <>
      <ActionBar>
        {price.allowedActions.includes('revoke') && (
          <Button
            label={t('revocation.action')}
            variant="danger"
            write={revoke}
            onPress={revokeSheet.open}
            grow
          />
        )}
        {copyAction ? (
          <Button
            label={t(copyAction)}
            onPress={linkTo(Route.PriceForm, { sourcePriceId: price.id })}
            grow={2}
          />
        ) : null}
      </ActionBar>
      <ReasonSheet
        sheet={revokeSheet}
        title={t('revocation.title')}
        message={t('revocation.message')}
        submitLabel={t('revocation.confirm')}
        write={revoke}
        toVariables={({ reason }) => ({ id: price.id, reason })}
        isDestructive
      />
    </>
  );
}

export function PriceDetailScreen({ route }) {
  const { t } = useTranslation('prices');
  const linkTo = useRouteLink();
  const query = usePriceQuery(route.params.id);
  const purchases = usePricePurchaseList(route.params.id, { enabled: usePermission('order.read') });

  return (
    <DetailScreen
      title={t(`priceSources.${query.data?.kind ?? 'price'}`)}
      query={query}
      footer={(price) => <PriceActionBar price={price} />}
    >
      {(price) => (
        <>
          <PriceStatusNotice price={price} />
          <PriceHeadlineCard
            price={price}
            label={t('unitPrice')}
            badge={<PriceStatusBadge status={price.status} />}
          />
          <PriceTermsCard price={price}>
            <KeyValue label={t('listPriceAtRequest')} amount={formatMoney(price.listPrice)} />
            {price.processId ? (
              <>
                <KeyValue label={t('requestedBy')} value={price.initiatorName} />
                <KeyValue
                  label={t('reviewLink')}
                  value={price.reviewerName}
                  onPress={linkTo(Route.ProcessDetail, { id: price.processId })}
                />
              </>
            ) : null}
          </PriceTermsCard>
          <PriceOrders query={purchases} unit={price.unit} />
        </>
      )}
    </DetailScreen>
  );
}
