import { useTranslation } from 'react-i18next';
import { Card, Divider, Icon, KeyValue, Row, Section, Text } from '../../../design-system';
import { createCallHandler } from '../../../utils';

export function ProfileSection({ dealer, onEdit }) {
  const { t } = useTranslation('dealers');
  return (
    <Section title={t('profile')} action={{ label: t('actions.edit'), onPress: onEdit }}>
      <Card>
        <KeyValue label={t('fields.taxId')} value={dealer.taxId} />
        <KeyValue label={t('fields.region')} value={dealer.region} />
        <KeyValue label={t('fields.contactName')} value={dealer.contactName} />
        <KeyValue
          label={t('fields.contactPhone')}
          value={dealer.contactPhone}
          onPress={createCallHandler(dealer.contactPhone)}
          actionIcon="phone-outline"
        />
        <KeyValue label={t('fields.owner')} value={dealer.ownerName} />
        <Divider bold />
        <Text tone="secondary">
          {t(dealer.addresses.length > 0 ? 'fields.addresses' : 'addresses.none')}
        </Text>
        {dealer.addresses.map((address) => (
          <Row key={address} align="flex-start">
            <Icon name="map-marker-outline" />
            <Text selectable grow>
              {address}
            </Text>
          </Row>
        ))}
      </Card>
    </Section>
  );
}
