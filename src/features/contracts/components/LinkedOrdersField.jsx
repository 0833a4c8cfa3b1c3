import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { describeProducts } from '../../../components/describeProducts';
import { OrderStatusBadge } from '../../../components/StatusBadges';
import {
  Button,
  FieldFrame,
  IconButton,
  ListRow,
  RecordPickerSheet,
  Row,
  Stack,
  Text,
  useField,
  useSheet,
} from '../../../design-system';
import { formatDay, formatMoney, joinParts, toggleItem } from '../../../utils';
import { LINKABLE_ORDER_SOURCE } from '../hooks';

function describeOrder(order) {
  return {
    title: order.no,
    subtitle: joinParts(formatDay(order.createdAt), describeProducts(order)),
    children: (
      <Row wrap rowGap="xs">
        <Text variant="amount">{formatMoney(order.value)}</Text>
        <OrderStatusBadge order={order} />
      </Row>
    ),
  };
}

/** The form's `orderIds`, chosen among the orders of `dealerId` that no contract holds. */
export function LinkedOrdersField({ dealerId, initialOrders }) {
  const { t } = useTranslation('contracts');
  const field = useField('orderIds');
  const sheet = useSheet();
  const [knownOrders, setKnownOrders] = useState(initialOrders);
  const orders = field.value.map((id) => knownOrders.find((order) => order.id === id));

  function setOrderLinked(order, isLinked) {
    setKnownOrders((previous) => [order, ...previous]);
    field.onChange(toggleItem(field.value, order.id, isLinked));
  }

  return (
    <FieldFrame
      label={t('orders')}
      error={field.error}
      hint={dealerId ? undefined : t('chooseDealerFirst')}
    >
      <Stack gap="none">
        {orders.map((order) => (
          <ListRow
            key={order.id}
            {...describeOrder(order)}
            action={
              <IconButton
                icon="close-circle"
                label={t('form.remove', { label: order.no })}
                onPress={() => setOrderLinked(order, false)}
                isPlain
              />
            }
          />
        ))}
        <Button
          label={t('linkOrders')}
          icon="plus"
          variant="tonal"
          isDisabled={!dealerId}
          onPress={sheet.open}
        />
      </Stack>
      <RecordPickerSheet
        sheet={sheet}
        title={t('linkOrders')}
        source={{ ...LINKABLE_ORDER_SOURCE, params: { dealerId } }}
        describeRecord={describeOrder}
        searchPlaceholder={t('orderSearchHint')}
        empty={{ icon: 'cart-outline', message: t('noLinkableOrders') }}
        selectedIds={field.value}
        onSelect={setOrderLinked}
        isMultiple
      />
    </FieldFrame>
  );
}
