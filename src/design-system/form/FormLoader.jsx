import { useIsRestoring } from '@tanstack/react-query';
import { useState } from 'react';
import { hasVisibleData, QueryFallback } from '../data/QueryStates';
import { Screen, ScrollBody } from '../screen/Screen';

/**
 * Holds back a prefilled form until its `queries` have fresh data, or cached data when that is all
 * there is. Disabled queries are skipped. `children` is a function of their data, in order; once
 * shown it stays mounted, so that nothing typed is lost.
 */
export function FormLoader({ title, queries, children }) {
  const [isShown, setIsShown] = useState(false);
  const isRestoring = useIsRestoring();
  const isSettled = (query) => query.isFetchedAfterMount || !(query.isFetching || isRestoring);
  const isLoaded = (query) => !query.isEnabled || (hasVisibleData(query) && isSettled(query));
  const pendingQuery = queries.find((query) => !isLoaded(query));

  if (!pendingQuery && !isShown) {
    setIsShown(true);
  }
  if (pendingQuery && !isShown) {
    return (
      <Screen title={title}>
        <ScrollBody>
          <QueryFallback query={pendingQuery} rowCount={3} />
        </ScrollBody>
      </Screen>
    );
  }
  return children(...queries.map((query) => query.data));
}
