import { StyleSheet } from 'react-native';
import { useIsNarrowWindow } from '../../hooks';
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
  // In a narrow window the footer also takes the width under the leading chip.
  const isNarrow = useIsNarrowWindow();
  const footer = Boolean(detail || amount) && (
    <AmountRow amount={amount} tone={amountTone} align="flex-end" style={styles.footer}>
      <Text variant="bodySmall" tone={detailTone}>
        {detail}
      </Text>
    </AmountRow>
  );
  const isMultiline = footer && (subtitle || !isNarrow);
  return (
    <Card onPress={onPress} style={styles.card}>
      <Stack gap="xxs">
        <Row gap="md" align={isMultiline ? 'flex-start' : 'center'}>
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
            {!isNarrow && footer}
          </Stack>
        </Row>
        {isNarrow && footer}
      </Stack>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md + spacing.xxs },
  shrink: { flexShrink: 1 },
  footer: { marginTop: spacing.xs + spacing.xxs },
});
