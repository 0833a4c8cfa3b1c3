import { useEffect } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Callout, QuantityField, SelectField, Text } from '../../../design-system';
import { joinParts } from '../../../utils';

/** The product and the quantity, among the order's shipped `lines`. */
export function ReturnLineFields({ lines }) {
  const { t } = useTranslation('returns');
  const { setValue } = useFormContext();
  const productId = useWatch({ name: 'productId' });
  const selectedLine = lines.find((line) => line.productId === productId);
  const isProductMissing = Boolean(productId) && !selectedLine;
  const describeMaximum = (line) => t('returnable', { qty: line.returnableQty, unit: line.unit });

  useEffect(() => {
    if (isProductMissing) {
      setValue('productId', null);
    }
  }, [isProductMissing, setValue]);

  // The chosen product stays, even if another request took the last of it: otherwise a sole
  // remaining product would be preselected in its place.
  const offeredLines = lines.filter((line) => line.returnableQty > 0 || line === selectedLine);
  if (offeredLines.length === 0) {
    return <Callout tone="warning" message={t('nothingReturnable')} />;
  }
  const options = offeredLines.map((line) => ({
    value: line.productId,
    label: line.productName,
    description: joinParts(line.productCode, describeMaximum(line)),
  }));

  return (
    <>
      <SelectField
        name="productId"
        label={t('product')}
        options={options}
        hint={selectedLine && t('creditedAt', { amount: selectedLine.unitPrice })}
      />
      {selectedLine ? (
        <QuantityField name="qty" label={t('quantity')} max={selectedLine.returnableQty}>
          <Text variant="label">{t('quantity')}</Text>
          <Text variant="caption" tone="secondary">
            {describeMaximum(selectedLine)}
          </Text>
        </QuantityField>
      ) : null}
    </>
  );
}
