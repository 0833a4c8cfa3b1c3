import { memo } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  CardSegment,
  FormList,
  QuantityField,
  Section,
  spacing,
  Text,
} from '../../../design-system';
import { joinParts, parseIntegerInput } from '../../../utils';
import { getQuantityName, getRemainingQuantities, getZeroQuantities } from '../shipmentForm';

function QuantitiesHeading({ lines }) {
  const { t } = useTranslation('shipments');
  const { setValue } = useFormContext();
  const { isSubmitted } = useFormState();
  const shipsEverything = useWatch({
    name: 'quantities',
    compute: (quantities) =>
      lines.every(
        (line) => parseIntegerInput(quantities[line.productId]).value === line.remainingQty,
      ),
  });

  function toggleQuantities() {
    const quantities = (shipsEverything ? getZeroQuantities : getRemainingQuantities)(lines);
    setValue('quantities', quantities, { shouldDirty: true, shouldValidate: isSubmitted });
  }

  const toggle = { label: t(shipsEverything ? 'clearAll' : 'shipAll'), onPress: toggleQuantities };
  return <Section title={t('quantities')} action={lines.length > 1 ? toggle : undefined} />;
}

function Line({ line, isFirst, isLast }) {
  const { t } = useTranslation('shipments');
  const remainder = t('remaining', { qty: line.remainingQty, unit: line.unit });
  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <View style={styles.line}>
        <QuantityField
          name={getQuantityName(line.productId)}
          label={t('quantityOf', { name: line.productName })}
          min={0}
          max={line.remainingQty}
        >
          <Text variant="bodyStrong">{line.productName}</Text>
          <Text variant="caption" tone="secondary">
            {joinParts(line.productCode, remainder)}
          </Text>
        </QuantityField>
      </View>
    </CardSegment>
  );
}

const ShipmentLine = memo(Line);

/** The scrolling body of the shipment form: `children`, then a quantity for each of `lines`. */
export function ShipmentLinesEditor({ lines, children }) {
  return (
    <FormList
      data={lines}
      fieldNames={lines.map((line) => getQuantityName(line.productId))}
      keyExtractor={(line) => line.productId}
      renderItem={({ item, index }) => (
        <ShipmentLine line={item} isFirst={index === 0} isLast={index === lines.length - 1} />
      )}
      header={
        <>
          {children}
          {lines.length > 0 && <QuantitiesHeading lines={lines} />}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  line: { paddingVertical: spacing.md },
});
