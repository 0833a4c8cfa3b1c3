import { StyleSheet } from 'react-native';
import { useIsNarrowWindow } from '../../hooks';
import { Icon } from '../basics/Icon';
import { Row, Stack } from '../basics/Layout';
import { Text } from '../basics/Text';
import { OptionalTouchable } from '../basics/Touchable';
import { spacing } from '../theme/tokens';
import { AmountRow } from './AmountRow';
import { Avatar, IconChip } from './IconChip';

export function LeadingChip({ icon, avatarName, tone }) {
  if (avatarName) {
    return <Avatar name={avatarName} tone={tone} />;
  }
  return icon ? <IconChip icon={icon} tone={tone} /> : null;
}

/**
 * A row of a divided Card. It leads with `icon` or `avatarName`, and ends with `amount`, `value`,
 * `trailing` (content) or `action` (a control of its own). `children` go under the subtitle.
 */
export function ListRow({
  icon,
  avatarName,
  tone,
  title,
  titleTone,
  subtitle,
  amount,
  amountTone,
  value,
  trailing,
  action,
  onPress,
  children,
  ...touchableProps
}) {
  const hasChevron = Boolean(onPress) && !amount && trailing === undefined && !action;
  // A narrow window has no room for a chip, a document number and an amount on one line.
  const hidesChip = useIsNarrowWindow() && Boolean(amount);
  return (
    <Row>
      <OptionalTouchable onPress={onPress} style={styles.row} {...touchableProps}>
        {!hidesChip && <LeadingChip icon={icon} avatarName={avatarName} tone={tone} />}
        <Stack gap="xxs" grow>
          <AmountRow amount={amount} tone={amountTone} align="flex-start">
            <Text variant="bodyStrong" tone={titleTone}>
              {title}
            </Text>
          </AmountRow>
          {subtitle ? (
            <Text variant="caption" tone="secondary">
              {subtitle}
            </Text>
          ) : null}
          {children}
        </Stack>
        {value ? (
          <Text tone="secondary" align="right" style={styles.value}>
            {value}
          </Text>
        ) : null}
        {trailing}
        {hasChevron && <Icon name="chevron-right" />}
      </OptionalTouchable>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingVertical: spacing.md,
  },
  value: { maxWidth: '45%' },
});
