import { useTranslation } from 'react-i18next';
import { PriceSourceBadge } from '../../../components/PriceSourceBadge';
import { ListRow, Meter, Stack, Text } from '../../../design-system';
import { formatMoney, groupDigits, joinParts } from '../../../utils';

function ShippingProgress({ line }) {
  const { t } = useTranslation('orders');
  const text = joinParts(
    t('shippedOfOrdered', { shipped: line.shippedQty, ordered: line.qty }),
    line.closedQty > 0 && t('closedQuantity', { qty: line.closedQty }),
  );
  const tone = line.shippedQty === line.qty ? 'success' : 'primary';
  return (
    <Stack gap="xs">
      <Text variant="caption" tone="secondary">
        {text}
      </Text>
      <Meter segments={[{ value: line.shippedQty, tone }]} total={line.qty} />
    </Stack>
  );
}

export function OrderLineRow({ line, showsShipping }) {
  const quantity = `${groupDigits(line.qty)} ${line.unit} × ${formatMoney(line.unitPrice)}`;
  return (
    <ListRow
      title={line.productName}
      subtitle={joinParts(line.productCode, quantity)}
      amount={formatMoney(line.amount)}
    >
      <PriceSourceBadge source={line.priceSource} />
      {showsShipping && <ShippingProgress line={line} />}
    </ListRow>
  );
}
