import { useTranslation } from 'react-i18next';
import { Badge } from '../design-system';

const TONES_BY_ORDER_STATUS = {
  draft: 'neutral',
  submitted: 'primary',
  overLimitPending: 'warning',
  confirmed: 'primary',
  changePending: 'warning',
  shipped: 'info',
  completed: 'success',
  cancelled: 'neutral',
};

const TONES_BY_PROCESS_STATE = {
  pending: 'warning',
  approved: 'success',
  rejected: 'error',
  withdrawn: 'neutral',
};

export function OrderStatusBadge({ order }) {
  const { t } = useTranslation();
  const isPartlyShipped = order.status === 'shipped' && order.isPartlyShipped;
  return (
    <Badge
      label={t(`orderStatuses.${isPartlyShipped ? 'partlyShipped' : order.status}`)}
      tone={TONES_BY_ORDER_STATUS[order.status]}
    />
  );
}

export function ProcessStateBadge({ state }) {
  const { t } = useTranslation();
  return <Badge label={t(`processStates.${state}`)} tone={TONES_BY_PROCESS_STATE[state]} />;
}
