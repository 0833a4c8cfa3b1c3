import { FlashList } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../api';
import { isAccessError } from '../../api/ApiError';
import { Stack } from '../basics/Layout';
import { FilterChips } from '../controls/Chips';
import { FLOATING_BUTTON_CLEARANCE, FloatingButton } from '../controls/FloatingButton';
import { SearchField } from '../controls/SearchField';
import { useContentPadding } from '../screen/Screen';
import { spacing } from '../theme/tokens';
import { EmptyList } from './EmptyList';
import { hasVisibleData, QueryFallback, StaleDataBanner, useRefreshControl } from './QueryStates';
import { Skeleton } from './Skeleton';
import { useNextPage } from './useNextPage';

// New rows arrive at the top, and must come into view when they do.
const SCROLL_ANCHORING = { disabled: true };

const getItemId = (item) => item.id;

function RowGap() {
  return <View style={styles.rowGap} />;
}

/**
 * The list of every feature, in every state of its `query`. It fills a Screen or a tab.
 *
 * @param {object} props
 * @param {object} props.query from usePagedQuery; any other query needs `items`
 * @param {Function} props.renderItem `(item, index) => element`; rows are recycled, so keep no state
 * @param {object} [props.search] SearchField's `{value, onChange, placeholder}`
 * @param {object} [props.filter] FilterChips' `{options, value, onChange}`; the first means no filter
 * @param {boolean} [props.isFiltered] whether another filter is on, which `onClearFilters` resets
 * @param {object} [props.header] an element above the search; with it, the controls scroll too
 * @param {object} [props.summary] an element between the controls and the rows
 * @param {object} [props.create] `{label, onPress}`; left out when `onPress` is undefined
 * @param {object} [props.empty] EmptyState's `{icon, message}` for a list with no records
 * @param {boolean} [props.isDense] no gap between rows
 */
export function PagedList({
  query,
  items = query.items,
  renderItem,
  keyExtractor = getItemId,
  search,
  filter,
  isFiltered,
  onClearFilters,
  header,
  summary,
  create,
  empty,
  isDense,
  ...listProps
}) {
  const isOnline = useIsOnline();
  const refreshControl = useRefreshControl(query.refetch);
  const requestNextPage = useNextPage(query);
  const padding = useContentPadding(create?.onPress ? FLOATING_BUTTON_CLEARANCE : 0);
  const hasData = hasVisibleData(query);
  const rows = hasData ? items : [];
  const unfilteredValue = filter?.options[0].value;
  const hasChipFilter = (filter?.value ?? null) !== (unfilteredValue ?? null);
  const hasFilter = Boolean(search?.value || hasChipFilter || isFiltered);
  const isRefused = isAccessError(query.error);
  const showsCreateInEmptyState = hasData && rows.length === 0 && !hasFilter;
  const createProps = create?.onPress ? { ...create, isDisabled: !isOnline } : undefined;
  const isCompact = Boolean(header || summary || isDense);

  // Another search or filter starts from its first row, unless its controls scroll with the rows.
  const listRef = useRef(null);
  const hasPinnedControls = !header;
  useEffect(() => {
    if (hasPinnedControls) {
      listRef.current?.scrollToOffset({ offset: 0, animated: false });
    }
  }, [query.listKey, hasPinnedControls]);

  function clearFilters() {
    search?.onChange('');
    filter?.onChange(unfilteredValue);
    onClearFilters?.();
  }

  const controls = (
    <>
      <StaleDataBanner query={query} />
      {search && !isRefused ? <SearchField {...search} /> : null}
      {filter && !isRefused ? <FilterChips {...filter} /> : null}
    </>
  );
  const emptyList = (
    <EmptyList
      empty={empty}
      create={createProps}
      isFiltered={hasFilter}
      onClearFilters={clearFilters}
      isCompact={isCompact}
    />
  );

  return (
    <View style={styles.fill}>
      {hasPinnedControls && (
        <Stack
          style={[styles.pinnedControls, (search || filter || !isOnline) && styles.spacedControls]}
        >
          {controls}
        </Stack>
      )}
      <FlashList
        ref={listRef}
        data={rows}
        keyExtractor={keyExtractor}
        renderItem={({ item, index }) => renderItem(item, index)}
        ItemSeparatorComponent={isDense ? undefined : RowGap}
        ListHeaderComponent={
          header || summary ? (
            <Stack style={styles.header}>
              {header}
              {header ? controls : null}
              {summary}
            </Stack>
          ) : null
        }
        ListEmptyComponent={
          hasData ? emptyList : <QueryFallback query={query} isCompact={isCompact} />
        }
        ListFooterComponent={
          hasData && query.hasNextPage && isOnline && !query.isError ? (
            <Stack style={styles.footer}>
              <Skeleton rowCount={1} />
            </Stack>
          ) : null
        }
        onEndReached={requestNextPage}
        onEndReachedThreshold={1}
        refreshControl={refreshControl}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={padding}
        {...listProps}
      />
      {createProps && !showsCreateInEmptyState && !isRefused ? (
        <FloatingButton {...createProps} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  pinnedControls: {
    paddingHorizontal: spacing.lg,
  },
  spacedControls: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
  header: { paddingBottom: spacing.md },
  footer: { paddingTop: spacing.md },
  rowGap: { height: spacing.md },
});
