import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { getOfferedProductPickerProps } from '../../../components/offeredProducts';
import {
  Card,
  FieldError,
  ListRow,
  OfflineFormBanner,
  RecordPickerSheet,
  Section,
  spacing,
  Stack,
  useContentPadding,
  useSheet,
} from '../../../design-system';
import { useCurrentUser } from '../../../hooks';
import { describeFieldError, showErrorToast } from '../../../utils';
import { createFormLine, MAX_LINE_COUNT } from '../orderForm';
import { useInvalidLineScroll } from '../useInvalidLineScroll';
import { EditableLine } from './EditableLine';

/** The scrolling body of an order form: `header`, the lines in `name`, then `children`. */
export function LinesEditor({ name, quote, header, children }) {
  const { t } = useTranslation('orders');
  const { dealerId } = useCurrentUser();
  const padding = useContentPadding();
  const picker = useSheet();
  const { fields, append, remove } = useFieldArray({ name });
  const quotedLines = new Map(quote.data?.lines.map((line) => [line.productId, line]));
  const refusedIndex = fields.findIndex((line) => line.productId === quote.refusedProductId);
  const scrollProps = useInvalidLineScroll(name, refusedIndex);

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
      {/* FlatList, because recycling a row would move a focused input to another product. */}
      <FlatList
        {...scrollProps}
        data={fields}
        renderItem={renderLine}
        windowSize={3}
        removeClippedSubviews={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={padding}
        ListHeaderComponent={
          <Stack style={styles.header}>
            <OfflineFormBanner />
            {header}
            <Section
              title={t('products')}
              action={{ icon: 'plus', label: t('addProduct'), onPress: picker.open }}
            />
          </Stack>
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
  header: { paddingBottom: spacing.md },
  footer: { paddingTop: spacing.md },
});
