import { useTranslation } from 'react-i18next';
import { Badge } from '../../../design-system';

export const STYLES_BY_STATUS = {
  inTransit: { icon: 'truck-fast-outline', tone: 'info' },
  delivered: { icon: 'truck-check-outline', tone: 'success' },
  voided: { icon: 'truck-remove-outline', tone: 'neutral' },
};

export function ShipmentStatusBadge({ status }) {
  const { t } = useTranslation('shipments');
  return <Badge label={t(`statuses.${status}`)} tone={STYLES_BY_STATUS[status].tone} />;
}
