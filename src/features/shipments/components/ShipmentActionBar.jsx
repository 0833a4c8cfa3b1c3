import { useTranslation } from 'react-i18next';
import * as yup from 'yup';
import {
  ActionBar,
  Button,
  ConfirmSheet,
  FormSheet,
  SuggestionChips,
  TextField,
  useSheet,
} from '../../../design-system';
import { createReasonRule, createTextRule } from '../../../utils';
import { useAddLogisticsEvent, useDeliverShipment } from '../hooks';

const COMMON_EVENTS = ['pickedUp', 'atSortingCentre', 'outForDelivery'];
const eventSchema = yup.object({
  text: createReasonRule(),
  place: createTextRule({ isOptional: true }),
});

export function ShipmentActionBar({ shipment }) {
  const { t } = useTranslation('shipments');
  const eventSheet = useSheet();
  const deliverySheet = useSheet();
  const addEvent = useAddLogisticsEvent({ successMessage: t('eventAdded') });
  const deliver = useDeliverShipment({ successMessage: t('deliveryConfirmed') });
  const { id, allowedActions } = shipment;
  const eventOptions = COMMON_EVENTS.map((key) => t(`commonEvents.${key}`)).map((text) => ({
    value: text,
    label: text,
  }));

  return (
    <>
      <ActionBar>
        {allowedActions.includes('addEvent') && (
          <Button
            label={t('addEvent')}
            variant="tonal"
            write={addEvent}
            onPress={eventSheet.open}
            grow={2}
          />
        )}
        {allowedActions.includes('deliver') && (
          <Button
            label={t('confirmDelivery')}
            write={deliver}
            onPress={deliverySheet.open}
            grow={3}
          />
        )}
      </ActionBar>
      <FormSheet
        sheet={eventSheet}
        title={t('addEventTitle')}
        schema={eventSchema}
        defaultValues={{ text: '', place: '' }}
        write={addEvent}
        toVariables={(values) => ({ id, ...values })}
      >
        <TextField name="text" label={t('eventText')} />
        <SuggestionChips name="text" options={eventOptions} />
        <TextField name="place" label={t('eventPlace')} isOptional />
      </FormSheet>
      <ConfirmSheet
        sheet={deliverySheet}
        title={t('deliveryTitle')}
        message={t('deliveryMessage')}
        confirmLabel={t('goodsArrived')}
        cancelLabel={t('notYet')}
        write={deliver}
        variables={{ id }}
      />
    </>
  );
}
