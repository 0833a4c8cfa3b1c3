import { http } from '../api';
import { Row, Text } from '../design-system';
import { i18n } from '../i18n';
import { formatMoney, joinParts } from '../utils';
import { PriceSourceBadge } from './PriceSourceBadge';

/** @param {import('../api/schema').components['schemas']['OfferedProductOutput']} product */
function describeOfferedProduct(product) {
  return {
    title: product.name,
    subtitle: joinParts(product.code, product.productLineName),
    children: (
      <Row wrap>
        <Text variant="amount">{formatMoney(product.unitPrice)}</Text>
        <PriceSourceBadge source={product.priceSource} />
      </Row>
    ),
  };
}

/** The props that make a RecordField or RecordPickerSheet list what a dealer may order today. */
export function getOfferedProductPickerProps(dealerId) {
  return {
    source: {
      queryKey: ['dealers', dealerId, 'offeredProducts'],
      fetchPage: (params) => http.get(`/dealers/${dealerId}/products`, params),
    },
    describeRecord: describeOfferedProduct,
    searchPlaceholder: i18n.t('productSearchHint'),
    empty: { icon: 'cube-outline', message: i18n.t('noOfferedProducts') },
  };
}
