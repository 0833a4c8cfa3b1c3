import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getOfferedProductPickerProps } from '../../../components/offeredProducts';
import {
  Card,
  FieldError,
  FormList,
  ListRow,
  RecordPickerSheet,
  Section,
  spacing,
  Stack,
  useSheet,
} from '../../../design-system';
import { useCurrentUser } from '../../../hooks';
import { describeFieldError, showErrorToast } from '../../../utils';
import { createFormLine, MAX_LINE_COUNT } from '../orderForm';
import { EditableLine } from './EditableLine';

/** The scrolling body of an order form: `header`, the lines in `name`, then `children`. */
export function LinesEditor({ name, quote, header, children }) {
  const { t } = useTranslation('orders');
  const { dealerId } = useCurrentUser();
  const picker = useSheet();
  const { fields, append, remove } = useFieldArray({ name });
  const quotedLines = new Map(quote.data?.lines.map((line) => [line.productId, line]));
  const refusedIndex = fields.findIndex((line) => line.productId === quote.refusedProductId);

  function toggleProduct(product, isSelected) {
    if (!isSelected) {
      remove(fields.findIndex((line) => line.productId === product.id));
    } else if (fields.length < MAX_LINE_COUNT) {
      append(createFormLine(product), { shouldFocus: false });
    } else {
      showErrorToast(describeFieldError({ code: 'tooMany', params: { max: MAX_LINE_COUNT } }));
    }
  }

  function renderLine({ item, index }) {
    const { amount, unitPrice, priceSource } = quotedLines.get(item.productId) ?? item;
    return (
      <EditableLine
        name={name}
        index={index}
        isLast={index === fields.length - 1}
        productName={item.productName}
        amount={amount}
        unitPrice={unitPrice}
        priceSource={priceSource}
        isRefused={index === refusedIndex}
        onRemove={remove}
      />
    );
  }

  return (
    <>
      <FormList
        data={fields}
        fieldNames={fields.map((_, index) => `${name}.${index}.qty`)}
        refusedIndex={refusedIndex}
        renderItem={renderLine}
        header={
          <>
            {header}
            <Section
              title={t('products')}
              action={{ icon: 'plus', label: t('addProduct'), onPress: picker.open }}
            />
          </>
        }
        ListEmptyComponent={
          <Card isDivided>
            <ListRow
              icon="cart-plus"
              title={t('chooseProducts')}
              subtitle={t('chooseProductsHint')}
              onPress={picker.open}
            />
          </Card>
        }
        ListFooterComponent={
          <Stack style={fields.length === 0 && styles.footer}>
            <FieldError name={name} />
            {children}
          </Stack>
        }
      />
      <RecordPickerSheet
        sheet={picker}
        title={t('addProduct')}
        selectedIds={fields.map((line) => line.productId)}
        onSelect={toggleProduct}
        isMultiple
        {...getOfferedProductPickerProps(dealerId)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  footer: { paddingTop: spacing.md },
});
