import { Avatar, Card, Divider, Row, Stack, Text } from '../design-system';

/** A person's name over their `badges`, and then `children`, such as KeyValue rows. */
export function PersonCard({ name, tone, badges, children }) {
  return (
    <Card>
      <Row gap="md">
        <Avatar name={name} tone={tone} size={56} />
        <Stack gap="xs" grow>
          <Text variant="subtitle">{name}</Text>
          <Row gap="xs" wrap>
            {badges}
          </Row>
        </Stack>
      </Row>
      <Divider bold />
      {children}
    </Card>
  );
}
