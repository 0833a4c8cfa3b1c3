import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PriceSourceBadge } from '../../../components/PriceSourceBadge';
import {
  QuantityField,
  radius,
  Row,
  spacing,
  Stack,
  Text,
  useColors,
} from '../../../design-system';
import { formatMoney } from '../../../utils';

// Each line draws its own part of the card, because the list mounts only the lines in view.
function Line({ name, index, isLast, productName, isRefused, onRemove, ...price }) {
  const { t } = useTranslation('orders');
  const colors = useColors();
  const cardStyle = [
    styles.line,
    { backgroundColor: colors.surface, borderColor: colors.outline },
    index === 0 && styles.first,
    isLast && styles.last,
  ];
  return (
    <Stack gap="xs" style={cardStyle}>
      <Row align="flex-start">
        <Text variant="bodyStrong" grow>
          {productName}
        </Text>
        <Text variant="amount">{formatMoney(price.amount)}</Text>
      </Row>
      <QuantityField
        name={`${name}.${index}.qty`}
        label={t('quantityOf', { name: productName })}
        onRemove={() => onRemove(index)}
      >
        <Row wrap>
          <Text variant="caption" tone="secondary">
            {formatMoney(price.unitPrice)}
          </Text>
          <PriceSourceBadge source={price.priceSource} />
        </Row>
      </QuantityField>
      {isRefused && (
        <Text variant="captionStrong" tone="error" role="alert">
          {t('errors.productNotOnOffer')}
        </Text>
      )}
    </Stack>
  );
}

export const EditableLine = memo(Line);

const styles = StyleSheet.create({
  line: {
    borderWidth: 1,
    borderTopWidth: 0,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
});
