import { useTranslation } from 'react-i18next';
import { Avatar, Row, Stack, Text } from '../../../design-system';
import { formatYear, joinParts } from '../../../utils';

export function DealerIdentity({ dealer }) {
  const { t } = useTranslation('dealers');
  const year = formatYear(dealer.createdAt);
  return (
    <Row gap="md">
      <Avatar name={dealer.name} tone={dealer.isSuspended ? 'neutral' : undefined} size={56} />
      <Stack gap="xxs" grow>
        <Text variant="subtitle" role="heading">
          {dealer.name}
        </Text>
        <Text variant="caption" tone="secondary">
          {joinParts(dealer.region, dealer.contactName, t('dealerSince', { year }))}
        </Text>
      </Stack>
    </Row>
  );
}
