import { useTranslation } from 'react-i18next';
import { DealerFilterChip } from '../../../components/DealerPicker';
import { FilterChips, hasVisibleData, PagedList, Skeleton } from '../../../design-system';
import { usePermission } from '../../../hooks';
import { formatMonth, getCurrentMonth, shiftMonth } from '../../../utils';
import { useTotalsQuery } from '../hooks';
import { OptionChip } from './OptionChip';

const OFFERED_MONTH_COUNT = 36;

function listMonthOptions() {
  const currentMonth = getCurrentMonth();
  return Array.from({ length: OFFERED_MONTH_COUNT }, (_, index) => {
    const month = shiftMonth(currentMonth, -index);
    return { value: month, label: formatMonth(month) };
  });
}

function getSearchHintKey(hasNumbers, isDealerUser) {
  if (isDealerUser) {
    return hasNumbers ? 'filters.searchNumber' : undefined;
  }
  return hasNumbers ? 'filters.searchNumberOrDealer' : 'filters.searchDealer';
}

/**
 * One segment of the Finance screen: search, filter chips, totals and rows. Other props go to
 * PagedList.
 *
 * @param {object} props
 * @param {Function} props.RecordView a component of `{record, dealerName}`
 * @param {Function} props.TotalsView a component of `{totals, isOneDealer}`
 * @param {object} [props.children] the chip of the segment's own filter
 * @param {boolean} [props.hasNumbers] whether the records have numbers to search for
 */
export function SegmentList({
  filters,
  query,
  RecordView,
  TotalsView,
  hasOwnFilter,
  onClearOwnFilter,
  hasNumbers = true,
  children,
  ...listProps
}) {
  const { t } = useTranslation('finance');
  const { isDealerUser } = filters;
  const { search, month, dealerId } = filters.params;
  const canChooseDealer = usePermission('dealer.read') && !isDealerUser;
  const totalsQuery = useTotalsQuery({ month, dealerId });
  const searchHintKey = getSearchHintKey(hasNumbers, isDealerUser);

  function clearFilters() {
    filters.clearFilters();
    onClearOwnFilter?.();
  }

  // The totals ignore the search, so beside its results they would mislead.
  const totals = search ? null : (
    <>
      {hasVisibleData(totalsQuery) && (
        <TotalsView totals={totalsQuery.data} isOneDealer={isDealerUser || Boolean(dealerId)} />
      )}
      {totalsQuery.isLoading && <Skeleton hasHeadline rowCount={0} />}
    </>
  );
  const summary = (
    <>
      <FilterChips options={[]}>
        <OptionChip
          title={t('filters.month')}
          allLabel={t('filters.allMonths')}
          options={listMonthOptions()}
          value={month}
          onChange={filters.setMonth}
        />
        {canChooseDealer && (
          <DealerFilterChip value={filters.dealer} onChange={filters.setDealer} />
        )}
        {children}
      </FilterChips>
      {totals}
    </>
  );

  return (
    <PagedList
      query={{ ...query, refetch: () => Promise.all([query.refetch(), totalsQuery.refetch()]) }}
      search={
        searchHintKey && {
          value: search,
          onChange: filters.setSearch,
          placeholder: t(searchHintKey),
        }
      }
      summary={summary}
      isFiltered={Boolean(month || dealerId || hasOwnFilter)}
      onClearFilters={clearFilters}
      renderItem={(record) => (
        <RecordView record={record} dealerName={isDealerUser ? undefined : record.dealerName} />
      )}
      {...listProps}
    />
  );
}
