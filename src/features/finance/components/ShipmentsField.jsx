import { useEffect, useRef } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Callout, CheckRow, FieldError, Section, useField } from '../../../design-system';
import { toggleItem } from '../../../utils';
import { useUninvoicedShipmentList } from '../hooks';
import { describeShipment } from '../shipmentContent';
import { PagedCard } from './PagedCard';

const FIELD_NAME = 'shipmentIds';

/**
 * Selects every shipment of the first fresh page. Later pages and refreshes only remove those that
 * are gone, so that the invoice never grows without the user's choice.
 */
function useSelectionSync({ items, isFetchedAfterMount, isSuccess, isPlaceholderData }) {
  const { getValues, setValue } = useFormContext();
  const hasPreselectedRef = useRef(false);
  const isFresh = isFetchedAfterMount && isSuccess && !isPlaceholderData;

  // The previous dealer's shipments must not be submitted while this dealer's are loading.
  useEffect(() => setValue(FIELD_NAME, []), [setValue]);

  useEffect(() => {
    if (isFresh) {
      const listedIds = items.map((shipment) => shipment.id);
      const selectedIds = hasPreselectedRef.current ? getValues(FIELD_NAME) : listedIds;
      setValue(
        FIELD_NAME,
        selectedIds.filter((id) => listedIds.includes(id)),
      );
      hasPreselectedRef.current = true;
    }
  }, [isFresh, items, getValues, setValue]);
}

/** The dealer's uninvoiced shipments, bound to `shipmentIds`. Give it `dealerId` as its key. */
export function ShipmentsField({ dealerId }) {
  const { t } = useTranslation('finance');
  const query = useUninvoicedShipmentList(dealerId);
  const { value: selectedIds, onChange } = useField(FIELD_NAME);
  useSelectionSync(query);

  const isAllSelected = selectedIds.length === query.items.length;
  const toggleAll = () => onChange(isAllSelected ? [] : query.items.map(({ id }) => id));

  return (
    <Section
      title={t('invoice.shipments')}
      action={{
        label: t(isAllSelected ? 'invoice.selectNone' : 'invoice.selectAll'),
        onPress: query.items.length > 1 ? toggleAll : undefined,
      }}
    >
      <FieldError name={FIELD_NAME} />
      <PagedCard
        query={query}
        empty={<Callout message={t('invoice.noShipments')} />}
        renderRow={(shipment) => (
          <CheckRow
            key={shipment.id}
            {...describeShipment(shipment)}
            isChecked={selectedIds.includes(shipment.id)}
            onChange={(isChecked) => onChange(toggleItem(selectedIds, shipment.id, isChecked))}
          />
        )}
      />
    </Section>
  );
}
