import { StyleSheet } from 'react-native';
import { Row, Stack } from '../basics/Layout';
import { Text } from '../basics/Text';
import { spacing } from '../theme/tokens';
import { AmountRow } from './AmountRow';
import { Card } from './Card';
import { LeadingChip } from './ListRow';

/**
 * One record of a list: who (`title`, `subtitle`), state (`badge`, an element, or `meta`, a time),
 * what (`detail`) and how much (`amount`). `children` span the card below.
 */
export function RecordCard({
  icon,
  avatarName,
  tone,
  title,
  subtitle,
  badge,
  meta,
  metaTone = 'secondary',
  detail,
  detailTone,
  amount,
  amountTone,
  onPress,
  children,
}) {
  const hasFooter = Boolean(detail || amount);
  return (
    <Card onPress={onPress} style={styles.card}>
      <Row gap="md" align={hasFooter ? 'flex-start' : 'center'}>
        <LeadingChip icon={icon} avatarName={avatarName} tone={tone} />
        <Stack gap="xxs" grow>
          <Row
            justify="space-between"
            align={meta ? 'baseline' : 'center'}
            rowGap="xs"
            wrap={!meta}
          >
            <Text variant="bodyStrong" style={styles.shrink}>
              {title}
            </Text>
            {badge}
            {meta ? (
              <Text variant="caption" tone={metaTone}>
                {meta}
              </Text>
            ) : null}
          </Row>
          {subtitle ? (
            <Text variant="caption" tone="secondary" numberOfLines={2}>
              {subtitle}
            </Text>
          ) : null}
          {hasFooter && (
            <AmountRow amount={amount} tone={amountTone} align="flex-end" style={styles.footer}>
              <Text variant="bodySmall" tone={detailTone}>
                {detail}
              </Text>
            </AmountRow>
          )}
        </Stack>
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md + spacing.xxs },
  shrink: { flexShrink: 1 },
  footer: { marginTop: spacing.xs + spacing.xxs },
});
