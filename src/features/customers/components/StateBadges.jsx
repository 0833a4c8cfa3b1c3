import { useTranslation } from 'react-i18next';
import { Badge } from '../../../design-system';

const TONES_BY_STATUS = {
  draft: 'neutral',
  notRegistered: 'neutral',
  inReview: 'warning',
  applied: 'info',
  registered: 'success',
  rejected: 'error',
  superseded: 'neutral',
};

/** A second-tier customer has no review of its own: its first approved product registers it. */
export function getCustomerStatus({ state, dealerId, isInReview, pendingRegistrationCount }) {
  if (!dealerId || state === 'registered') {
    return isInReview ? 'inReview' : state;
  }
  return pendingRegistrationCount > 0 ? 'inReview' : 'notRegistered';
}

function StatusBadge({ status }) {
  const { t } = useTranslation('customers');
  return <Badge label={t(`statuses.${status}`)} tone={TONES_BY_STATUS[status]} />;
}

export function CustomerStateBadge({ customer }) {
  return <StatusBadge status={getCustomerStatus(customer)} />;
}

export function RegistrationStateBadge({ registration: { state, isSuperseded } }) {
  const status = state === 'applied' ? 'inReview' : state;
  return <StatusBadge status={isSuperseded ? 'superseded' : status} />;
}
