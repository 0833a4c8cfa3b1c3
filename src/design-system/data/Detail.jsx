import { useQueryClient } from '@tanstack/react-query';
import { Screen, ScrollBody } from '../screen/Screen';
import { hasVisibleData, QueryFallback, StaleDataBanner, useRefreshControl } from './QueryStates';

const SCROLL_THROTTLE_MS = 16;

/**
 * The scrolling body of one record, in every state of its `query`. `children` and `footer` are
 * functions of the record. `header` is an element that shows in every state. With a `header`,
 * `stickyHeader` is an element below it that stays at the top once it has scrolled there.
 */
export function Detail({ query, header, stickyHeader, footer, onScroll, children }) {
  const queryClient = useQueryClient();
  const refreshControl = useRefreshControl(() => queryClient.refetchQueries({ type: 'active' }));
  const hasData = hasVisibleData(query);
  return (
    <>
      <ScrollBody
        refreshControl={refreshControl}
        stickyHeaderIndices={stickyHeader && [1]}
        onScroll={onScroll}
        scrollEventThrottle={SCROLL_THROTTLE_MS}
      >
        {header}
        {stickyHeader}
        <StaleDataBanner query={query} />
        {hasData ? children(query.data) : <QueryFallback query={query} hasHeadline rowCount={2} />}
      </ScrollBody>
      {hasData && footer?.(query.data)}
    </>
  );
}

/** A Screen whose body is a Detail. `title`, `subtitle` and `actions` go to its Header. */
export function DetailScreen({ query, header, footer, children, actions, ...headerProps }) {
  return (
    <Screen actions={hasVisibleData(query) ? actions : undefined} {...headerProps}>
      <Detail query={query} header={header} footer={footer}>
        {children}
      </Detail>
    </Screen>
  );
}

/** A part of a screen that has a query of its own. `children` is a function of its data. */
export function QueryContent({ query, children, ...skeletonProps }) {
  return hasVisibleData(query) ? (
    children(query.data)
  ) : (
    <QueryFallback query={query} rowCount={1} isCompact {...skeletonProps} />
  );
}
