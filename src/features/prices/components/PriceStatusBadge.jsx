import { useTranslation } from 'react-i18next';
import { Badge } from '../../../design-system';

const TONES_BY_STATUS = {
  inReview: 'warning',
  inForce: 'success',
  upcoming: 'primary',
  rejected: 'error',
  revoked: 'error',
};

export function PriceStatusBadge({ status }) {
  const { t } = useTranslation('prices');
  return <Badge label={t(`statuses.${status}`)} tone={TONES_BY_STATUS[status]} />;
}
