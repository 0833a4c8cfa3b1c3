import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PriceSourceBadge } from '../../../components/PriceSourceBadge';
import { AmountRow, Meter, Row, spacing, Stack, Text, TruncatedRows } from '../../../design-system';
import { formatMoney, groupDigits, joinParts } from '../../../utils';

function ShippingProgress({ line }) {
  const { t } = useTranslation('orders');
  const text = joinParts(
    t('shippedOfOrdered', { shipped: line.shippedQty, ordered: line.qty }),
    line.closedQty > 0 && t('closedQuantity', { qty: line.closedQty }),
  );
  const tone = line.shippedQty === line.qty ? 'success' : 'primary';
  return (
    <Stack gap="xs" style={styles.progress}>
      <Meter segments={[{ value: line.shippedQty, tone }]} total={line.qty} />
      <Text variant="caption" tone="secondary">
        {text}
      </Text>
    </Stack>
  );
}

function OrderLineRow({ line, showsShipping }) {
  const quantity = `${groupDigits(line.qty)} ${line.unit} × ${formatMoney(line.unitPrice)}`;
  return (
    <Stack gap="xxs" style={styles.row}>
      <AmountRow amount={formatMoney(line.amount)} align="flex-start">
        <Text variant="bodyStrong">{line.productName}</Text>
      </AmountRow>
      <Row justify="space-between" rowGap="xs" wrap>
        <Text variant="caption" tone="secondary" style={styles.shrink}>
          {joinParts(line.productCode, quantity)}
        </Text>
        <PriceSourceBadge source={line.priceSource} />
      </Row>
      {showsShipping && <ShippingProgress line={line} />}
    </Stack>
  );
}

/** The rows of a divided Card. */
export function OrderLineRows({ lines, showsShipping }) {
  return (
    <TruncatedRows
      items={lines}
      keyExtractor={(line) => line.productId}
      renderItem={(line) => <OrderLineRow line={line} showsShipping={showsShipping} />}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  shrink: { flexShrink: 1 },
  progress: { marginTop: spacing.xs },
});
