import { useTranslation } from 'react-i18next';
import { RecordCard, Row, Text } from '../../../design-system';
import { useCurrentUser } from '../../../hooks';
import { joinParts } from '../../../utils';
import { CustomerStateBadge } from './StateBadges';

/** Names the dealer or the owner, unless that is the user. */
function describeHolder(customer, user) {
  if (customer.dealerId) {
    return customer.dealerId !== user.dealerId && customer.dealerName;
  }
  return customer.ownerId !== user.id && customer.ownerName;
}

export function CustomerCard({ customer, onPress }) {
  const { t } = useTranslation('customers');
  const user = useCurrentUser();
  const { registrationCount: count, pendingRegistrationCount: pendingCount } = customer;
  return (
    <RecordCard
      avatarName={customer.name}
      title={customer.name}
      subtitle={joinParts(customer.region, describeHolder(customer, user) || customer.industry)}
      onPress={onPress}
    >
      <Row justify="space-between">
        <CustomerStateBadge customer={customer} />
        <Text variant="caption" tone="secondary" align="right" grow>
          {joinParts(
            count > 0 ? t('registrationCount', { count }) : t('noProducts'),
            pendingCount > 0 && t('pendingCount', { count: pendingCount }),
          )}
        </Text>
      </Row>
    </RecordCard>
  );
}
