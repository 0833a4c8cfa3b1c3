import { useEffect, useRef } from 'react';
import { useFormContext, useFormState } from 'react-hook-form';

const RETRY_DELAY_MS = 100;
const CENTER_VIEW_POSITION = 0.5;

/**
 * Returns the FlatList props that bring the first invalid line into view, since it may not be
 * mounted: after a failed submit of `name`, and when the quote refuses the line at `refusedIndex`.
 */
export function useInvalidLineScroll(name, refusedIndex) {
  const listRef = useRef(null);
  const retryTimerRef = useRef();
  const { getFieldState, getValues } = useFormContext();
  const { submitCount } = useFormState({ name });

  useEffect(() => {
    const invalidIndex = getValues(name).findIndex(
      (_, index) => getFieldState(`${name}.${index}.qty`).invalid,
    );
    const index = invalidIndex >= 0 ? invalidIndex : refusedIndex;
    if (index >= 0) {
      listRef.current.scrollToIndex({ index, viewPosition: CENTER_VIEW_POSITION });
    }
    return () => clearTimeout(retryTimerRef.current);
  }, [name, submitCount, refusedIndex, getFieldState, getValues]);

  // The list cannot scroll past the lines that it has measured, so it gets there in steps.
  function scrollTowardsLine({ index, averageItemLength }) {
    const list = listRef.current;
    list.scrollToOffset({ offset: index * averageItemLength, animated: false });
    retryTimerRef.current = setTimeout(() => {
      if (index < getValues(name).length) {
        list.scrollToIndex({ index, viewPosition: CENTER_VIEW_POSITION });
      }
    }, RETRY_DELAY_MS);
  }

  return { ref: listRef, onScrollToIndexFailed: scrollTowardsLine };
}
