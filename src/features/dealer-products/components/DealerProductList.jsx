import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../../api';
import {
  ActionBar,
  Button,
  CardSegment,
  createFilterOptions,
  PagedList,
  useSearch,
  useSheet,
} from '../../../design-system';
import { useIsDealerUser, usePermission, useRouteLink } from '../../../hooks';
import { Route } from '../../../routes';
import { groupCatalogRows } from '../catalogItems';
import { useAuthorisationList, useCatalogList } from '../hooks';
import { LineHeading } from './LineHeading';
import { LineMenu } from './LineMenu';
import { ProductRow } from './ProductRow';
import { RenewalSheet } from './RenewalSheet';

const DEALER_FILTERS = ['ownPrice', 'inReview', 'purchased'];
const STAFF_FILTERS = ['lines', ...DEALER_FILTERS, 'excluded'];

const getItemType = (item) => item.type;

/** The 'lines' filter shows the authorisations alone, which a large catalogue spreads far apart. */
function useCatalogItems({ dealerId, search, filter, canManage }) {
  const showsLines = filter === 'lines';
  const catalogParams = { search, filter: showsLines ? null : filter };
  const catalog = useCatalogList(dealerId, catalogParams, { enabled: !showsLines });
  const lines = useAuthorisationList(
    { dealerId, search: showsLines ? search : '' },
    { enabled: showsLines || canManage },
  );
  const items = useMemo(() => {
    const lineRows = lines.items.map((authorisation) => ({ authorisation }));
    return groupCatalogRows(showsLines ? lineRows : catalog.items);
  }, [showsLines, lines.items, catalog.items]);
  return { query: showsLines ? lines : catalog, items, authorisations: lines.items };
}

/** A dealer's products by authorised line. It fills a tab, under `header`. */
export function DealerProductList({ dealerId, header }) {
  const { t } = useTranslation('dealer-products');
  const linkTo = useRouteLink();
  const isOnline = useIsOnline();
  const isDealerUser = useIsDealerUser();
  const canManage = usePermission('authorisation.manage');
  const search = useSearch(t('productSearchHint'));
  const [filter, setFilter] = useState(null);
  const { query, items, authorisations } = useCatalogItems({
    dealerId,
    search: search.value,
    filter,
    canManage,
  });
  const menuSheet = useSheet();
  const renewalSheet = useSheet();
  const openRenewal = (authorisation) => renewalSheet.open([authorisation]);

  const filterOptions = createFilterOptions(
    isDealerUser ? DEALER_FILTERS : STAFF_FILTERS,
    (value) => t(`filters.${value}`),
  );

  const renderItem = ({ authorisation, product, isLast }) => (
    <CardSegment isFirst={!product} isLast={isLast}>
      {product ? (
        <ProductRow
          product={product}
          isLineExpired={authorisation.status === 'expired'}
          onPress={linkTo(Route.DealerProductDetail, { dealerId, productId: product.id })}
        />
      ) : (
        <LineHeading
          authorisation={authorisation}
          onRenew={() => openRenewal(authorisation)}
          onOpenMenu={canManage ? () => menuSheet.open(authorisation) : undefined}
        />
      )}
    </CardSegment>
  );

  return (
    <>
      <PagedList
        query={query}
        items={items}
        header={header}
        search={search}
        filter={{ options: filterOptions, value: filter, onChange: setFilter }}
        empty={{
          icon: 'shield-check-outline',
          message: t(isDealerUser ? 'dealerEmptyHint' : 'emptyHint'),
        }}
        renderItem={renderItem}
        getItemType={getItemType}
        isDense
      />
      {canManage && (
        <>
          <ActionBar>
            <Button
              label={t('authorise.open')}
              icon="plus"
              isDisabled={!isOnline}
              onPress={linkTo(Route.AuthorisationForm, { dealerId })}
              grow
            />
          </ActionBar>
          <LineMenu sheet={menuSheet} onRenew={openRenewal} />
          <RenewalSheet sheet={renewalSheet} candidates={authorisations} />
        </>
      )}
    </>
  );
}
