import { keepPreviousData } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useScreenQuery } from '../../api';
import { quoteChange, quoteOrder } from './api';
import { parseLines } from './orderForm';

const QUOTE_DELAY_MS = 250;

/** The form's valid lines, once typing has paused. It spares the screen a render per keystroke. */
function useSettledLines({ getValues, subscribe }, name) {
  const [lines, setLines] = useState(() => parseLines(getValues(name)));
  const [isEditing, setIsEditing] = useState(false);

  useEffect(() => {
    let timer;
    let previousText = JSON.stringify(getValues(name));
    function commitLines() {
      setLines(parseLines(getValues(name)));
      setIsEditing(false);
    }
    function handleChange({ values }) {
      const text = JSON.stringify(values[name]);
      if (text !== previousText) {
        previousText = text;
        setIsEditing(true);
        clearTimeout(timer);
        timer = setTimeout(commitLines, QUOTE_DELAY_MS);
      }
    }
    const unsubscribe = subscribe({ formState: { values: true }, callback: handleChange });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [getValues, subscribe, name]);

  return { lines, isEditing };
}

/**
 * The server's quote for the lines in `form[name]`: of a new order, or of a change to `orderId`.
 * `data` lags while the user types. `blocksSubmit` holds until it matches what they see.
 */
export function useQuote({ form, name, orderId, write }) {
  const { lines, isEditing } = useSettledLines(form, name);
  // An unanswered submit may have used special-price quota. A fresh quote would then change the
  // request's body, and the server would refuse the repeat instead of returning the order.
  const query = useScreenQuery({
    queryKey: ['orders', 'quote', orderId, lines],
    queryFn: () => (orderId ? quoteChange(orderId, lines) : quoteOrder(lines)),
    enabled: Boolean(lines),
    staleTime: write.mayBeSaved ? 'static' : 0,
    placeholderData: keepPreviousData,
    gcTime: 0,
    meta: { isPersisted: false },
  });

  const data = lines && !query.error?.isRefusal ? query.data : undefined;
  const isCurrent = Boolean(data) && !query.isPlaceholderData && !isEditing;
  const refusedIndex = lines?.findIndex(
    (_, index) => query.error?.fieldErrors[`${name}.${index}.productId`],
  );
  return {
    data,
    isCurrent,
    // Lines that are not valid leave Submit enabled, so that a tap shows what is wrong.
    blocksSubmit: isEditing || (Boolean(lines) && !isCurrent),
    error: query.error,
    refusedProductId: lines?.[refusedIndex]?.productId,
    refetch: query.refetch,
  };
}
