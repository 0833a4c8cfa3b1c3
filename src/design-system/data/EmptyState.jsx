import { StyleSheet } from 'react-native';
import { Icon } from '../basics/Icon';
import { Stack } from '../basics/Layout';
import { Text } from '../basics/Text';
import { Button } from '../controls/Button';
import { useColors, useToneColors } from '../theme/ThemeProvider';
import { radius, spacing } from '../theme/tokens';

/** An icon, what happened and what to do next. `action` is the props of a Button. */
export function EmptyState({ icon, tone = 'primary', title, message, action, isCompact }) {
  const colors = useColors();
  const { background } = useToneColors(tone);
  return (
    <Stack gap="lg" align="center" style={isCompact ? styles.compact : styles.container}>
      <Stack padding="sm" style={[styles.circle, { backgroundColor: colors.neutralContainer }]}>
        <Stack
          padding={isCompact ? 'md' : 'xl'}
          style={[
            styles.circle,
            styles.innerCircle,
            { backgroundColor: background, borderColor: colors.surface },
          ]}
        >
          <Icon name={icon} tone={tone} size={isCompact ? 24 : 32} />
        </Stack>
      </Stack>
      <Stack gap="sm">
        <Text variant={isCompact ? 'heading' : 'subtitle'} align="center">
          {title}
        </Text>
        {message ? (
          <Text tone="secondary" align="center">
            {message}
          </Text>
        ) : null}
      </Stack>
      {action?.onPress ? <Button {...action} /> : null}
    </Stack>
  );
}

const styles = StyleSheet.create({
  container: { paddingTop: 88, paddingBottom: spacing.xxl, paddingHorizontal: spacing.lg },
  compact: { paddingVertical: spacing.xl, paddingHorizontal: spacing.lg },
  circle: { borderRadius: radius.pill },
  innerCircle: { borderWidth: 2 },
});
