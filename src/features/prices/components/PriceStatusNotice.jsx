import { useTranslation } from 'react-i18next';
import { Callout } from '../../../design-system';
import { describeExpiry, isExpiringSoon } from '../priceContent';

/** Explains why a price does not apply to the next order, or that it is about to stop. */
export function PriceStatusNotice({ price }) {
  const { t } = useTranslation('prices');
  const text = t(`notices.${price.status}`, { ...price, defaultValue: '' });
  switch (price.status) {
    case 'inReview':
      return <Callout tone="warning" icon="clock-outline" message={text} />;
    case 'rejected':
      return <Callout tone="error" title={text} message={price.decisionComment} />;
    case 'revoked':
      return <Callout tone="error" title={text} message={price.revocationReason} />;
    case 'upcoming':
    case 'replaced':
    case 'usedUp':
      return <Callout message={text} />;
    case 'inForce':
      return isExpiringSoon(price.daysLeft) ? (
        <Callout tone="warning" title={describeExpiry(price)} />
      ) : null;
    default:
      return null;
  }
}
