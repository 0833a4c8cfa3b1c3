import { useTranslation } from 'react-i18next';
import { Badge } from '../../../design-system';

export const TONES_BY_STATE = {
  pending: 'warning',
  approved: 'info',
  credited: 'success',
  rejected: 'error',
  withdrawn: 'neutral',
  cancelled: 'neutral',
};

export function ReturnStateBadge({ state }) {
  const { t } = useTranslation('returns');
  return <Badge label={t(`returnStates.${state}`)} tone={TONES_BY_STATE[state]} />;
}
