import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  AddressField,
  Card,
  CodeField,
  IconButton,
  Link,
  MobileField,
  Section,
  Text,
  TextField,
} from '../../../design-system';
import { MAX_ADDRESS_COUNT } from '../dealerForm';

function AddressFields() {
  const { t } = useTranslation('dealers');
  const { fields, append, remove } = useFieldArray({ name: 'addresses' });
  return (
    <Section title={t('fields.addresses')}>
      <Card gap="lg">
        <Text variant="caption" tone="secondary">
          {t('addresses.hint')}
        </Text>
        {fields.map((field, index) => {
          const label = t('addresses.label', { number: index + 1 });
          return (
            <AddressField
              key={field.id}
              name={`addresses.${index}.text`}
              label={label}
              isOptional
              action={
                <IconButton
                  icon="trash-can-outline"
                  label={t('form.remove', { label })}
                  onPress={() => remove(index)}
                  isPlain
                />
              }
            />
          );
        })}
        {fields.length < MAX_ADDRESS_COUNT && (
          <Link
            icon="plus"
            label={t('addresses.add')}
            onPress={() => append({ text: '' })}
            hasChevron={false}
          />
        )}
      </Card>
    </Section>
  );
}

/** The fields that creating and editing a dealer share. `children` end the company's card. */
export function ProfileFields({ children }) {
  const { t } = useTranslation('dealers');
  return (
    <>
      <Card gap="lg">
        <TextField
          name="name"
          label={t('fields.name')}
          icon="domain"
          autoCapitalize="words"
          isWrapped
        />
        <CodeField
          name="taxId"
          label={t('fields.taxId')}
          icon="card-account-details-outline"
          hint={t('fields.taxIdHint')}
          autoCapitalize="characters"
        />
        <TextField
          name="region"
          label={t('fields.region')}
          icon="map-outline"
          autoCapitalize="words"
        />
        {children}
      </Card>
      <Section title={t('fields.contact')}>
        <Card gap="lg">
          <TextField
            name="contactName"
            label={t('fields.contactName')}
            icon="account-outline"
            autoCapitalize="words"
            isOptional
          />
          <MobileField
            name="contactPhone"
            label={t('fields.contactPhone')}
            placeholder={t('fields.contactPhoneHint')}
            isOptional
          />
        </Card>
      </Section>
      <AddressFields />
    </>
  );
}
