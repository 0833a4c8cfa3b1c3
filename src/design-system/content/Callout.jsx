import { StyleSheet } from 'react-native';
import { Icon } from '../basics/Icon';
import { Row, Stack } from '../basics/Layout';
import { Text } from '../basics/Text';
import { useToneColors } from '../theme/ThemeProvider';
import { radius, spacing } from '../theme/tokens';

const ICONS_BY_TONE = {
  success: 'check-circle-outline',
  warning: 'alert-outline',
  error: 'alert-circle-outline',
};

/** A tinted message from the app. `children` go under the message. */
export function Callout({ tone = 'info', icon, title, message, children }) {
  const { background } = useToneColors(tone);
  return (
    <Row gap="md" align="flex-start" style={[styles.callout, { backgroundColor: background }]}>
      <Icon name={icon ?? ICONS_BY_TONE[tone] ?? 'information-outline'} tone={tone} />
      <Stack gap="xxs" grow>
        {title ? (
          <Text variant="bodyStrong" tone={tone}>
            {title}
          </Text>
        ) : null}
        {message ? (
          <Text variant="bodySmall" tone={tone}>
            {message}
          </Text>
        ) : null}
        {children}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  callout: { borderRadius: radius.card, padding: spacing.md + spacing.xxs },
});
