import { keepPreviousData } from '@tanstack/react-query';
import { useWatch } from 'react-hook-form';
import { useScreenQuery } from '../../api';
import { useDebouncedValue } from '../../hooks';
import { previewPrice } from './api';
import { priceSchema } from './priceForm';

const PREVIEW_DELAY_MS = 200;

function parseField(name, text) {
  const rule = priceSchema.fields[name];
  return rule.isValidSync(text) ? rule.cast(text) : undefined;
}

/**
 * The server's figures for what `form` holds. `data` is always of the chosen dealer and product;
 * until `isCurrent`, its discount is that of an earlier keystroke.
 */
export function usePricePreview({ control }) {
  const { kind, dealerId, productId, validFrom, ...typed } = useWatch({ control });
  const typedPrice = parseField('price', typed.price);
  const price = useDebouncedValue(typedPrice, PREVIEW_DELAY_MS);
  const qty = useDebouncedValue(parseField('qty', typed.qty), PREVIEW_DELAY_MS);
  const params = { kind, dealerId, productId, validFrom, price, qty };
  const query = useScreenQuery({
    queryKey: ['prices', 'preview', params],
    queryFn: () => previewPrice(params),
    enabled: Boolean(dealerId && productId),
    placeholderData: keepPreviousData,
    meta: { isPersisted: false },
  });

  const isSameSubject = query.data?.dealer.id === dealerId && query.data?.product.id === productId;
  return {
    data: isSameSubject ? query.data : undefined,
    isCurrent: price === typedPrice && !query.isPlaceholderData,
    error: query.error,
  };
}
