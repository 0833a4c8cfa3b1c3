import { useEffect, useState } from 'react';

/**
 * Returns a function that asks for the page after the current last one. A request made during a
 * refetch or after an error is kept, because the list reports reaching its end only once.
 */
export function useNextPage({ data, hasNextPage, fetchStatus, isError, fetchNextPage }) {
  const nextCursor = data?.pages?.at(-1).nextCursor;
  const [requestedCursor, setRequestedCursor] = useState(null);
  const isRequested = Boolean(hasNextPage) && nextCursor === requestedCursor;

  useEffect(() => {
    if (isRequested && fetchStatus === 'idle' && !isError) {
      fetchNextPage();
    }
  }, [isRequested, fetchStatus, isError, fetchNextPage]);

  return () => setRequestedCursor(nextCursor);
}
