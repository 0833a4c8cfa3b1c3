import { useTranslation } from 'react-i18next';
import { Avatar, Badge, Card, Divider, KeyValue, Row, Stack, Text } from '../../../design-system';

export function ProfileCard({ user }) {
  const { t } = useTranslation('me');
  return (
    <Card>
      <Row gap="md">
        <Avatar name={user.name} tone="primary" size={56} />
        <Stack gap="xs" grow>
          <Text variant="subtitle">{user.name}</Text>
          <Row gap="xs" wrap>
            {user.roleNames.map((roleName) => (
              <Badge key={roleName} label={roleName} tone="primary" />
            ))}
          </Row>
        </Stack>
      </Row>
      <Divider bold />
      <KeyValue label={t('account')} value={user.account} />
      <KeyValue label={t('mobile')} value={user.mobile || t('notSet')} />
      {user.dealerName ? <KeyValue label={t('company')} value={user.dealerName} /> : null}
      {user.departmentName ? (
        <KeyValue label={t('department')} value={user.departmentName} />
      ) : null}
      {user.superiorName ? <KeyValue label={t('superior')} value={user.superiorName} /> : null}
    </Card>
  );
}
