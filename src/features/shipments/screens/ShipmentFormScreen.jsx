import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Callout,
  Card,
  CodeField,
  FormLoader,
  FormScreen,
  ListRow,
  Stack,
  SuggestionChips,
  Text,
  TextField,
  useValidatedForm,
} from '../../../design-system';
import { Route } from '../../../routes';
import { applyFieldErrors } from '../../../utils';
import { ShipmentLinesEditor } from '../components/ShipmentLinesEditor';
import { useCreateShipment, useShipmentFormQuery } from '../hooks';
import {
  countShippedLines,
  createShipmentSchema,
  getRemainingQuantities,
  toFormErrors,
  toShipmentBody,
} from '../shipmentForm';

/** The key of the text that says why `order` cannot ship, if it cannot. */
function findBlockingReason({ status, lines }) {
  if (status === 'changePending') {
    return 'changeInReview';
  }
  return ['confirmed', 'shipped'].includes(status) && lines.length > 0 ? null : 'nothingLeft';
}

function ShipmentForm({ order, onRefusal }) {
  const { t } = useTranslation('shipments');
  const navigation = useNavigation();
  const form = useValidatedForm(createShipmentSchema(order.lines), {
    carrier: order.recentCarriers.length === 1 ? order.recentCarriers[0] : '',
    trackingNo: '',
    quantities: getRemainingQuantities(order.lines),
  });
  const shippedLineCount = useWatch({
    control: form.control,
    name: 'quantities',
    compute: (quantities) => countShippedLines(order.lines, quantities),
  });
  const create = useCreateShipment({
    successMessage: t('shipmentRecorded'),
    onSuccess: ({ id }) => navigation.replace(Route.ShipmentDetail, { id }),
    onError: (error, body) => {
      if (error.isRefusal) {
        onRefusal();
      }
      return applyFieldErrors(form, toFormErrors(error.fieldErrors, body));
    },
  });
  const blockingReason = findBlockingReason(order);

  return (
    <FormScreen
      title={t('newShipment')}
      subtitle={order.orderNo}
      form={form}
      write={create}
      toVariables={(values) => toShipmentBody(order, values)}
      submitLabel={t('recordShipment')}
      isSubmitDisabled={Boolean(blockingReason) || shippedLineCount === 0}
      summary={
        !blockingReason && (
          <Text variant="caption" tone="secondary" align="center">
            {shippedLineCount > 0
              ? t('shippedLineCount', { shipped: shippedLineCount, count: order.lines.length })
              : t('nothingToShip')}
          </Text>
        )
      }
      hasOwnScroll
    >
      <ShipmentLinesEditor lines={order.lines}>
        {blockingReason ? <Callout tone="warning" message={t(blockingReason)} /> : null}
        <Card isDivided>
          <ListRow
            icon="map-marker-outline"
            tone="info"
            title={order.dealerName}
            subtitle={order.deliveryAddress}
          >
            <Text variant="caption" tone="secondary">
              {t('dueOn', { date: order.requestedDate })}
            </Text>
          </ListRow>
        </Card>
        <Card gap="lg">
          <Stack gap="sm">
            <TextField name="carrier" label={t('carrier')} />
            <SuggestionChips
              name="carrier"
              options={order.recentCarriers.map((value) => ({ value, label: value }))}
            />
          </Stack>
          <CodeField name="trackingNo" label={t('trackingNumber')} autoCapitalize="characters" />
        </Card>
      </ShipmentLinesEditor>
    </FormScreen>
  );
}

export function ShipmentFormScreen({ route }) {
  const { t } = useTranslation('shipments');
  const query = useShipmentFormQuery(route.params.orderId);
  return (
    <FormLoader title={t('newShipment')} queries={[query]}>
      {(order) => <ShipmentForm order={order} onRefusal={query.refetch} />}
    </FormLoader>
  );
}
