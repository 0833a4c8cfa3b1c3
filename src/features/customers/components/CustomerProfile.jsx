import { useTranslation } from 'react-i18next';
import { Avatar, KeyValue, Row, Stack, Text } from '../../../design-system';

export function CustomerHeading({ name, badge }) {
  return (
    <Row gap="md">
      <Avatar name={name} size={56} />
      <Stack gap="xs" grow>
        <Text variant="subtitle" selectable>
          {name}
        </Text>
        {badge}
      </Stack>
    </Row>
  );
}

/** The fields of the customer form. `children` are further rows. */
export function CustomerFacts({ customer, children }) {
  const { t } = useTranslation('customers');
  return (
    <Stack gap="sm">
      <KeyValue label={t('taxId')} value={customer.taxId} />
      <KeyValue label={t('region')} value={customer.region} />
      <KeyValue label={t('industry')} value={customer.industry} />
      <KeyValue label={t('contact')} value={customer.contact} />
      {children}
    </Stack>
  );
}
