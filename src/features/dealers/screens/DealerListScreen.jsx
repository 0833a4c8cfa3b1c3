import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { OwnerFilterChip } from '../../../components/OwnerPicker';
import {
  createFilterOptions,
  OptionSheet,
  PagedList,
  Screen,
  useSearch,
  useSheet,
} from '../../../design-system';
import { useCurrentUser, usePermission, useRouteLink } from '../../../hooks';
import { Route } from '../../../routes';
import { DealerCard } from '../components/DealerCard';
import { useDealerCountsQuery, useDealerList } from '../hooks';

const FILTERS = ['overdue', 'nearLimit', 'expiring', 'inactive', 'suspended'];
const ICONS_BY_SORT = {
  lastOrder: 'cart-outline',
  name: 'sort-alphabetical-ascending',
  outstanding: 'cash-multiple',
  overdue: 'clock-alert-outline',
};

export function DealerListScreen({ route }) {
  const { t } = useTranslation('dealers');
  const user = useCurrentUser();
  const linkTo = useRouteLink();
  const sortSheet = useSheet();
  const canFilterByOwner = usePermission('dept.viewAll') || user.side === 'admin';
  const search = useSearch(t('dealerPicker.searchHint'));
  const [filter, setFilter] = useState(route.params.filter ?? null);
  const [sort, setSort] = useState('lastOrder');
  const [owner, setOwner] = useState(null);
  const query = useDealerList({ search: search.value, filter, sort, ownerId: owner?.id });
  const countsQuery = useDealerCountsQuery({ search: search.value, ownerId: owner?.id });
  const counts = countsQuery.data;

  const filterOptions = createFilterOptions(FILTERS, (value) => t(`filters.${value}`), counts);
  const sortOptions = Object.entries(ICONS_BY_SORT).map(([value, icon]) => ({
    value,
    icon,
    label: t(`sorts.${value}`),
    description: t(`sorts.${value}Hint`),
  }));
  const refetch = () => Promise.all([query.refetch(), countsQuery.refetch()]);

  return (
    <Screen
      title={t('title')}
      subtitle={counts && t('dealerCount', { count: counts[filter ?? 'total'] })}
      actions={[{ icon: 'sort', label: t('sorts.title'), onPress: sortSheet.open }]}
    >
      <PagedList
        query={{ ...query, refetch }}
        search={search}
        filter={{
          options: filterOptions,
          value: filter,
          onChange: setFilter,
          children: canFilterByOwner && <OwnerFilterChip value={owner} onChange={setOwner} />,
        }}
        isFiltered={Boolean(owner)}
        onClearFilters={() => setOwner(null)}
        create={{ label: t('newDealer'), onPress: linkTo(Route.DealerForm) }}
        empty={{ icon: 'storefront-outline', message: t('emptyHint') }}
        renderItem={(dealer) => (
          <DealerCard
            dealer={dealer}
            showsOwner={dealer.ownerId !== user.id}
            onPress={linkTo(Route.DealerDetail, { id: dealer.id })}
          />
        )}
      />
      <OptionSheet
        sheet={sortSheet}
        title={t('sorts.title')}
        options={sortOptions}
        value={sort}
        onChange={setSort}
      />
    </Screen>
  );
}
