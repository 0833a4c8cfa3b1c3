import { useTranslation } from 'react-i18next';
import { Badge } from '../design-system';

export const TONES_BY_PRICE_SOURCE = { price: 'success', special: 'info' };

/** Marks a dealer price or a special price. The list price gets no badge. */
export function PriceSourceBadge({ source }) {
  const { t } = useTranslation();
  const tone = TONES_BY_PRICE_SOURCE[source];
  return tone ? <Badge label={t(`priceSources.${source}`)} tone={tone} /> : null;
}
