import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { OrderCard } from '../../../components/OrderCard';
import { createFilterOptions, PagedList, useSearch } from '../../../design-system';
import { useIsDealerUser, useRouteLink } from '../../../hooks';
import { Route } from '../../../routes';
import { useOrderList } from '../hooks';

const STATUSES_BY_FILTER = {
  draft: ['draft'],
  inReview: ['overLimitPending', 'changePending'],
  confirmed: ['confirmed'],
  shipped: ['shipped'],
  completed: ['completed'],
  cancelled: ['cancelled'],
};

/** The orders in the user's scope, or those of `dealerId`. It fills a screen or a tab. */
export function OrderList({ dealerId, initialFilter = null, header }) {
  const { t } = useTranslation('orders');
  const linkTo = useRouteLink();
  const isDealerUser = useIsDealerUser();
  const showsDealer = !isDealerUser && !dealerId;
  const staffSearchHint = showsDealer ? 'searchByDealer' : 'searchByNumber';
  const search = useSearch(t(isDealerUser ? 'searchByProduct' : staffSearchHint));
  const [filter, setFilter] = useState(initialFilter);
  const query = useOrderList({
    dealerId,
    search: search.value,
    status: STATUSES_BY_FILTER[filter],
  });

  const filterOptions = createFilterOptions(Object.keys(STATUSES_BY_FILTER), (value) =>
    t(value === 'inReview' ? 'inReview' : `orderStatuses.${value}`),
  );

  return (
    <PagedList
      query={query}
      header={header}
      search={search}
      filter={{ options: filterOptions, value: filter, onChange: setFilter }}
      create={{ label: t('newOrder'), onPress: linkTo(Route.OrderForm) }}
      empty={{ icon: 'cart-outline', message: t(isDealerUser ? 'emptyHint' : 'staffEmptyHint') }}
      renderItem={(order) => (
        <OrderCard
          order={order}
          showsDealer={showsDealer}
          onPress={linkTo(Route.OrderDetail, { id: order.id })}
        />
      )}
    />
  );
}
