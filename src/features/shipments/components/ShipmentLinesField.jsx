import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, QuantityField, Section, spacing, Text } from '../../../design-system';
import { joinParts, parseIntegerInput } from '../../../utils';
import { getQuantityName, getRemainingQuantities, getZeroQuantities } from '../shipmentForm';

export function ShipmentLinesField({ lines }) {
  const { t } = useTranslation('shipments');
  const { setValue, formState } = useFormContext();
  const shipsEverything = useWatch({
    name: 'quantities',
    compute: (quantities) =>
      lines.every(
        (line) => parseIntegerInput(quantities[line.productId]).value === line.remainingQty,
      ),
  });

  function toggleQuantities() {
    const quantities = (shipsEverything ? getZeroQuantities : getRemainingQuantities)(lines);
    setValue('quantities', quantities, {
      shouldDirty: true,
      shouldValidate: formState.isSubmitted,
    });
  }

  const toggle = { label: t(shipsEverything ? 'clearAll' : 'shipAll'), onPress: toggleQuantities };
  return (
    <Section title={t('quantities')} action={lines.length > 1 ? toggle : undefined}>
      <Card isDivided>
        {lines.map((line) => (
          <View key={line.productId} style={styles.line}>
            <QuantityField
              name={getQuantityName(line.productId)}
              label={t('quantityOf', { name: line.productName })}
              min={0}
              max={line.remainingQty}
            >
              <Text variant="bodyStrong">{line.productName}</Text>
              <Text variant="caption" tone="secondary">
                {joinParts(
                  line.productCode,
                  t('remaining', { qty: line.remainingQty, unit: line.unit }),
                )}
              </Text>
            </QuantityField>
          </View>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  line: { paddingVertical: spacing.md },
});
