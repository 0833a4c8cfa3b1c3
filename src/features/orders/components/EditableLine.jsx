import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PriceSourceBadge } from '../../../components/PriceSourceBadge';
import { CardSegment, QuantityField, Row, spacing, Stack, Text } from '../../../design-system';
import { formatMoney } from '../../../utils';

function Line({ name, index, isLast, productName, isRefused, onRemove, ...price }) {
  const { t } = useTranslation('orders');

  return (
    <CardSegment isFirst={index === 0} isLast={isLast}>
      <Stack gap="xs" style={styles.line}>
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
    </CardSegment>
  );
}

export const EditableLine = memo(Line);

const styles = StyleSheet.create({
  line: { paddingVertical: spacing.md },
});
