import { useEffect, useRef } from 'react';
import { useFormContext, useFormState } from 'react-hook-form';
import { useLatestRef } from '../../hooks';

const RETRY_DELAY_MS = 100;
const CENTER_VIEW_POSITION = 0.5;

/**
 * Returns the FlatList props that bring the first invalid line into view, since it may not be
 * mounted: the first of `fieldNames` in error after a submit, or else the line at `refusedIndex`.
 */
export function useInvalidLineScroll(fieldNames, refusedIndex) {
  const listRef = useRef(null);
  const retryTimerRef = useRef();
  const fieldNamesRef = useLatestRef(fieldNames);
  const { getFieldState } = useFormContext();
  const { submitCount } = useFormState();

  useEffect(() => {
    const invalidIndex = fieldNamesRef.current.findIndex((name) => getFieldState(name).invalid);
    const index = invalidIndex >= 0 ? invalidIndex : refusedIndex;
    if (index >= 0) {
      listRef.current.scrollToIndex({ index, viewPosition: CENTER_VIEW_POSITION });
    }
    return () => clearTimeout(retryTimerRef.current);
  }, [submitCount, refusedIndex, fieldNamesRef, getFieldState]);

  // The list cannot scroll past the lines that it has measured, so it gets there in steps.
  function scrollTowardsLine({ index, averageItemLength }) {
    const list = listRef.current;
    list.scrollToOffset({ offset: index * averageItemLength, animated: false });
    retryTimerRef.current = setTimeout(() => {
      if (index < fieldNamesRef.current.length) {
        list.scrollToIndex({ index, viewPosition: CENTER_VIEW_POSITION });
      }
    }, RETRY_DELAY_MS);
  }

  return { ref: listRef, onScrollToIndexFailed: scrollTowardsLine };
}
