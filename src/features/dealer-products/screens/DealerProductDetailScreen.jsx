import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  createMenuAction,
  DetailScreen,
  hasVisibleData,
  PagedList,
  Screen,
  Tabs,
  useSheet,
} from '../../../design-system';
import { useIsDealerUser, usePermission, useRouteLink } from '../../../hooks';
import { Route } from '../../../routes';
import { PriceCard, PurchaseCard, usePriceList } from '../../prices';
import { ProductActionBar } from '../components/ProductActionBar';
import { ProductSummary } from '../components/ProductSummary';
import { useDealerProductQuery, usePurchaseList } from '../hooks';

const MENU_ACTIONS = ['renew', 'exclude'];

const getRecordKey = (record) => record.id ?? record.orderId;

export function DealerProductDetailScreen({ route }) {
  const { t } = useTranslation('dealer-products');
  const linkTo = useRouteLink();
  const isDealerUser = useIsDealerUser();
  const canReadOrders = usePermission('order.read');
  const [tab, setTab] = useState('history');
  const menuSheet = useSheet();
  const ids = { dealerId: route.params.dealerId, productId: route.params.productId };
  const productQuery = useDealerProductQuery(ids);
  const priceQuery = usePriceList(ids);
  const purchaseQuery = usePurchaseList(ids, { enabled: canReadOrders });

  if (!hasVisibleData(productQuery)) {
    return <DetailScreen title={t('detail.title')} query={productQuery} />;
  }

  const product = productQuery.data;
  const isHistory = tab === 'history';
  const listQuery = isHistory ? priceQuery : purchaseQuery;
  const refetch = () => Promise.all([productQuery.refetch(), listQuery.refetch()]);
  const tabs = (canReadOrders ? ['history', 'purchases'] : ['history']).map((value) => ({
    value,
    label: t(`detail.${value}`),
  }));
  const headerActions = [
    product.allowedActions.includes('order') && {
      icon: 'cart-plus',
      label: t('detail.order'),
      onPress: linkTo(Route.OrderForm, { product }),
    },
    MENU_ACTIONS.some((action) => product.allowedActions.includes(action)) &&
      createMenuAction(menuSheet),
  ];

  return (
    <Screen
      title={product.name}
      subtitle={isDealerUser ? undefined : product.dealerName}
      actions={headerActions}
      footer={<ProductActionBar product={product} menuSheet={menuSheet} />}
    >
      <PagedList
        query={{ ...listQuery, refetch }}
        header={
          <>
            <ProductSummary product={product} />
            <Tabs options={tabs} value={tab} onChange={setTab} isInset />
          </>
        }
        empty={{
          icon: isHistory ? 'tag-outline' : 'cart-outline',
          message: t(`detail.${tab}Hint`),
        }}
        keyExtractor={getRecordKey}
        renderItem={(record) =>
          isHistory ? (
            <PriceCard price={record} isInHistory />
          ) : (
            <PurchaseCard purchase={record} unit={product.unit} />
          )
        }
      />
    </Screen>
  );
}
