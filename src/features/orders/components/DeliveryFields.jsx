import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  AddressField,
  Card,
  DateField,
  IconButton,
  OptionSheet,
  useSheet,
} from '../../../design-system';
import { changeFieldValue, getToday } from '../../../utils';

/** `children` are further fields for the same card. */
export function DeliveryFields({ addresses, children }) {
  const { t } = useTranslation('orders');
  const form = useFormContext();
  const sheet = useSheet();

  return (
    <Card gap="lg">
      <AddressField
        name="deliveryAddress"
        label={t('deliveryAddress')}
        action={
          addresses.length > 0 && (
            <IconButton
              icon="chevron-down"
              label={t('savedAddresses')}
              onPress={() => sheet.open(form.getValues('deliveryAddress'))}
              isPlain
            />
          )
        }
      />
      <DateField name="requestedDate" label={t('requestedDate')} minimumDate={getToday()} />
      {children}
      <OptionSheet
        sheet={sheet}
        title={t('savedAddresses')}
        options={addresses.map((address) => ({ value: address, label: address }))}
        value={sheet.value}
        onChange={(address) => changeFieldValue(form, 'deliveryAddress', address)}
      />
    </Card>
  );
}
