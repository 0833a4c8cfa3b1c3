import Clipboard from '@react-native-clipboard/clipboard';
import { useTranslation } from 'react-i18next';
import { Card, Divider, IconButton, IconChip, Row, Stack, Text } from '../../../design-system';
import { formatDateTime, showSuccessToast } from '../../../utils';
import { ShipmentStatusBadge, STYLES_BY_STATUS } from './ShipmentStatusBadge';

export function TrackingCard({ shipment }) {
  const { t } = useTranslation('shipments');

  function copyTrackingNumber() {
    Clipboard.setString(shipment.trackingNo);
    showSuccessToast(t('trackingNumberCopied'));
  }

  return (
    <Card>
      <Row gap="md">
        <IconChip {...STYLES_BY_STATUS[shipment.status]} />
        <Stack gap="xxs" grow>
          <Text variant="heading">{shipment.carrier}</Text>
          <Text variant="caption" tone="secondary">
            {formatDateTime(shipment.createdAt)}
          </Text>
        </Stack>
        <ShipmentStatusBadge status={shipment.status} />
      </Row>
      <Divider bold />
      <Row>
        <Stack gap="xxs" grow>
          <Text variant="caption" tone="secondary">
            {t('trackingNumber')}
          </Text>
          <Text variant="amountLarge" selectable>
            {shipment.trackingNo}
          </Text>
        </Stack>
        <IconButton
          icon="content-copy"
          tone="primary"
          label={t('copyTrackingNumber')}
          onPress={copyTrackingNumber}
        />
      </Row>
    </Card>
  );
}
